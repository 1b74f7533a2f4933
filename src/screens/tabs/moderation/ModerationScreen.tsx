import {useNavigation} from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import VerificationQueue from '../../../components/tabs/clubs/VerificationQueue';
import EndorsementQueue from '../../../components/tabs/endorsements/EndorsementQueue';
import ReportQueue from '../../../components/tabs/moderation/ReportQueue';
import Header from '../../../components/ui/Header';
import IconButton from '../../../components/ui/IconButton';
import Screen from '../../../components/ui/Screen';
import SegmentTabs from '../../../components/ui/SegmentTabs';
import {useQueueCounts} from '../../../hooks/moderation/useConsole';

type QueueName = 'reports' | 'verifications' | 'endorsements';

export default function ModerationScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [queueName, setQueueName] = useState<QueueName>('reports');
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
      {queueName === 'reports' && <ReportQueue />}
      {queueName === 'verifications' && <VerificationQueue />}
      {queueName === 'endorsements' && <EndorsementQueue />}
    </Screen>
  );
}
