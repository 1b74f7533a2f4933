import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccountPhase} from '../../../hooks/accounts/useAccount';
import Button from '../../ui/Button';

/** Takes a signed-out visitor to the welcome screen, and renders nothing for anyone else. */
export default function SignInButton(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return useAccountPhase() === 'signedOut' ? (
    <Button
      size="small"
      label={t('profiles.signIn')}
      onPress={() => navigation.dispatch(StackActions.popToTop())}
    />
  ) : null;
}
