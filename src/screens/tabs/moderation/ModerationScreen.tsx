import {useNavigation} from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import VerificationQueue from '../../../components/tabs/clubs/VerificationQueue';
import EndorsementQueue from '../../../components/tabs/endorsements/EndorsementQueue';
import ReportQueue from '../../../components/tabs/moderation/ReportQueue';
import Header from '../../../components/ui/Header';
import IconButton from '../../../components/ui/IconButton';
import Screen from '../../../components/ui/Screen';
import SegmentTabs from '../../../components/ui/SegmentTabs';
import {useQueueCounts} from '../../../hooks/moderation/useConsole';

type QueueName = 'reports' | 'verifications' | 'endorsements';

/** The width that three labels with counts need at the default text size. The row scrolls on a narrower screen. */
const MIN_TABS_WIDTH = 360;

export default function ModerationScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [queueName, setQueueName] = useState<QueueName>('reports');
  const {fontScale} = useWindowDimensions();
  const counts = useQueueCounts().data;
  return (
    <Screen
      header={
        <Header
          title={t('moderation.title')}
          actions={
            <IconButton
              icon={ScrollText}
              label={t('moderation.history.title')}
              onPress={() => navigation.navigate('ModerationHistory')}
            />
          }
        />
      }>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        style={styles.tabsViewport}
        contentContainerStyle={[
          styles.tabs,
          {minWidth: MIN_TABS_WIDTH * fontScale},
        ]}>
        <SegmentTabs<QueueName>
          value={queueName}
          onChange={setQueueName}
          segments={[
            {
              value: 'reports',
              label: t('moderation.tabs.reports'),
              count: counts?.openCaseCount,
              isCountMuted: true,
            },
            {
              value: 'verifications',
              label: t('moderation.tabs.verifications'),
              count: counts?.verificationCount,
              isCountMuted: true,
            },
            {
              value: 'endorsements',
              label: t('moderation.tabs.endorsements'),
              count: counts?.endorsementCount,
              isCountMuted: true,
            },
          ]}
        />
      </ScrollView>
      {queueName === 'reports' && <ReportQueue />}
      {queueName === 'verifications' && <VerificationQueue />}
      {queueName === 'endorsements' && <EndorsementQueue />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabsViewport: {flexGrow: 0, flexShrink: 0},
  tabs: {flexGrow: 1, flexDirection: 'column'},
});
