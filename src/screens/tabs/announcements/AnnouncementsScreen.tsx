import {
  CommonActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OwnAnnouncements from '../../../components/tabs/announcements/OwnAnnouncements';
import PlayerAnnouncements, {
  type AnnouncementsSegment,
} from '../../../components/tabs/announcements/PlayerAnnouncements';
import CreateButton from '../../../components/ui/CreateButton';
import Screen from '../../../components/ui/Screen';
import TabHeader from '../../../components/ui/TabHeader';
import {useIsClubManager} from '../../../hooks/accounts/useAccount';

type Props = StaticScreenProps<{segment?: AnnouncementsSegment} | undefined>;

export default function AnnouncementsScreen({route}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsClubManager();
  const createButton = isManager && (
    <CreateButton
      label={t('announcements.create')}
      onPress={() => navigation.navigate('CreateAnnouncement')}
    />
  );
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.announcements')}
          actions={createButton}
        />
      }>
      {isManager ? (
        <OwnAnnouncements />
      ) : (
        <PlayerAnnouncements
          segment={route.params?.segment ?? 'open'}
          onSegmentChange={segment =>
            navigation.dispatch(CommonActions.setParams({segment}))
          }
        />
      )}
    </Screen>
  );
}
