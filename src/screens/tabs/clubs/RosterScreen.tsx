import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import RosterList from '../../../components/tabs/clubs/RosterList';
import Header from '../../../components/ui/Header';
import IconButton from '../../../components/ui/IconButton';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useClubPage, useManagesClub} from '../../../hooks/clubs/useClub';

export default function RosterScreen({
  route,
}: StaticScreenProps<{clubId: string}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clubId} = route.params;
  const state = useClubPage(clubId);
  const isManager = useManagesClub(clubId);
  const searchButton = isManager && (
    <IconButton
      icon={UserPlus}
      label={t('clubs.invitations.findPlayer')}
      onPress={() => navigation.navigate('Search')}
    />
  );
  return (
    <Screen
      header={
        <Header title={t('clubs.roster.title')} actions={searchButton} />
      }>
      <ResourceView state={state}>
        {({roster}) => <RosterList roster={roster} isManager={isManager} />}
      </ResourceView>
    </Screen>
  );
}
