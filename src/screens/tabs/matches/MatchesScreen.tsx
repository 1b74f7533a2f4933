import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import MyMatches from '../../../components/tabs/matches/MyMatches';
import OpenMatches from '../../../components/tabs/matches/OpenMatches';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import Screen from '../../../components/ui/Screen';
import SegmentTabs from '../../../components/ui/SegmentTabs';
import TabHeader from '../../../components/ui/TabHeader';
import {useMatchFilter} from '../../../hooks/matches/useMatchLists';
import {useUnreadNoticeCount} from '../../../hooks/notices/useUnreadNotices';
import {spacing} from '../../../styles/tokens';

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
              <Button
                size="small"
                icon={Plus}
                label={t('matches.create')}
                onPress={() => navigation.navigate('CreateMatch')}
                style={styles.createButton}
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

const styles = StyleSheet.create({
  createButton: {
    flexShrink: 1,
    marginLeft: spacing.xs,
    marginRight: spacing.md,
  },
});
