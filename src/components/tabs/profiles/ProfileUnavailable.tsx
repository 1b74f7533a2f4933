import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccountPhase} from '../../../hooks/accounts/useAccount';
import EmptyState from '../../ui/EmptyState';
import SignInButton from './SignInButton';

export default function ProfileUnavailable(): ReactElement {
  const {t} = useTranslation();
  const isSignedOut = useAccountPhase() === 'signedOut';
  return (
    <EmptyState
      icon={UserRoundX}
      title={t('refusals.profileNotAvailable')}
      message={isSignedOut ? t('profiles.signInHint') : undefined}>
      <SignInButton />
    </EmptyState>
  );
}
