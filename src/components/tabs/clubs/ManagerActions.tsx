import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOwnClub} from '../../../hooks/clubs/useClub';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Column from '../../ui/Column';
import VerificationLink from './VerificationLink';

export default function ManagerActions(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const verification = useOwnClub().data?.verification;
  return (
    <Column gap="md">
      <ButtonRow>
        <Button
          size="small"
          icon={Plus}
          label={t('announcements.create')}
          onPress={() => navigation.navigate('CreateAnnouncement')}
        />
        <Button
          variant="secondary"
          size="small"
          label={t('clubs.edit')}
          onPress={() => navigation.navigate('EditClub')}
        />
      </ButtonRow>
      {verification && verification !== 'verified' && (
        <VerificationLink verification={verification} />
      )}
    </Column>
  );
}
