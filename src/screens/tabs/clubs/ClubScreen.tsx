import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ClubContent from '../../../components/tabs/clubs/ClubContent';
import ProfileActions from '../../../components/tabs/profiles/ProfileActions';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useClubPage} from '../../../hooks/clubs/useClub';
import {useMarkNoticesRead} from '../../../hooks/notices/useUnreadNotices';

export default function ClubScreen({
  route,
}: StaticScreenProps<{clubId: string}>): ReactElement {
  const {t} = useTranslation();
  const {clubId} = route.params;
  const state = useClubPage(clubId);
  useMarkNoticesRead('club', clubId);
  return (
    <Screen
      header={
        <Header
          title={t('common.club')}
          actions={
            state.data && <ProfileActions profile={state.data.profile} />
          }
        />
      }>
      <ResourceView state={state}>
        {page => <ClubContent page={page} />}
      </ResourceView>
    </Screen>
  );
}
