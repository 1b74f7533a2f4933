import {
  CommonActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import OwnAnnouncements from '../../../components/tabs/announcements/OwnAnnouncements';
import PlayerAnnouncements, {
  type AnnouncementsSegment,
} from '../../../components/tabs/announcements/PlayerAnnouncements';
import Button from '../../../components/ui/Button';
import Screen from '../../../components/ui/Screen';
import TabHeader from '../../../components/ui/TabHeader';
import {useIsClubManager} from '../../../hooks/accounts/useAccount';
import {spacing} from '../../../styles/tokens';

type Props = StaticScreenProps<{segment?: AnnouncementsSegment} | undefined>;

export default function AnnouncementsScreen({route}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsClubManager();
  const createButton = isManager && (
    <Button
      size="small"
      icon={Plus}
      label={t('announcements.create')}
      onPress={() => navigation.navigate('CreateAnnouncement')}
      style={styles.createButton}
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

const styles = StyleSheet.create({
  createButton: {flexShrink: 1, marginRight: spacing.md},
});
