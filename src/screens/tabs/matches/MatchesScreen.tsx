import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import MyMatches from '../../../components/tabs/matches/MyMatches';
import OpenMatches from '../../../components/tabs/matches/OpenMatches';
import CreateButton from '../../../components/ui/CreateButton';
import IconButton from '../../../components/ui/IconButton';
import Screen from '../../../components/ui/Screen';
import SegmentTabs from '../../../components/ui/SegmentTabs';
import TabHeader from '../../../components/ui/TabHeader';
import {useMatchFilter} from '../../../hooks/matches/useMatchLists';
import {useUnreadNoticeCount} from '../../../hooks/notices/useUnreadNotices';

export default function MatchesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [segment, setSegment] = useState<'open' | 'own'>('open');
  const filterState = useMatchFilter();
  const unreadCount = useUnreadNoticeCount(['matches']);
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.matches')}
          actions={
            <>
              <IconButton
                icon={BellRing}
                label={t('matches.alerts.title')}
                onPress={() => navigation.navigate('MatchAlerts')}
              />
              <CreateButton
                label={t('matches.create')}
                onPress={() => navigation.navigate('CreateMatch')}
              />
            </>
          }
        />
      }>
      <SegmentTabs
        value={segment}
        onChange={setSegment}
        segments={[
          {value: 'open', label: t('matches.find')},
          {value: 'own', label: t('matches.myMatches'), count: unreadCount},
        ]}
      />
      {segment === 'open' ? <OpenMatches {...filterState} /> : <MyMatches />}
    </Screen>
  );
}
