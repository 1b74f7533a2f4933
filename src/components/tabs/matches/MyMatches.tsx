import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Match} from '../../../../domain/matches/types';
import {toTurkeyDate} from '../../../../domain/time';
import {useMyMatches} from '../../../hooks/matches/useMatchLists';
import type {MatchPeriod} from '../../../services/matches/resources';
import {spacing} from '../../../styles/tokens';
import {formatWeekdayAndDate} from '../../../utils/formatMatch';
import {getRelativeDayName} from '../../../utils/formatTime';
import Chip from '../../ui/Chip';
import EmptyState from '../../ui/EmptyState';
import Row from '../../ui/Row';
import GroupedMatches from './GroupedMatches';

const PERIODS: MatchPeriod[] = ['upcoming', 'past'];

function getDayTitle(match: Match, now: number): string {
  return (
    getRelativeDayName(toTurkeyDate(match.startsAt), now) ??
    formatWeekdayAndDate(match.startsAt)
  );
}

export default function MyMatches(): ReactElement {
  const {t} = useTranslation();
  const [period, setPeriod] = useState<MatchPeriod>('upcoming');
  const matches = useMyMatches(period);
  return (
    <>
      <Row style={styles.periods}>
        {PERIODS.map(value => (
          <Chip
            key={value}
            label={t(`matches.periods.${value}`)}
            isSelected={value === period}
            onPress={() => setPeriod(value)}
          />
        ))}
      </Row>
      <GroupedMatches
        state={matches}
        groupIcon={CalendarDays}
        getGroupTitle={getDayTitle}
        emptyState={
          <EmptyState
            icon={CalendarDays}
            title={t(`matches.empty.${period}.title`)}
            message={t(`matches.empty.${period}.message`)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  periods: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
