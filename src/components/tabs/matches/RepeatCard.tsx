import Repeat from 'lucide-react-native/icons/repeat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  getMatchPhase,
  getNextWeeklyStart,
  WEEK_MS,
} from '../../../../domain/matches/schedule';
import {useNow} from '../../../hooks/core/useNow';
import {useRepeatMatch} from '../../../hooks/matches/useMatchActions';
import {useLatestOwnMatch} from '../../../hooks/matches/useMatchLists';
import {spacing} from '../../../styles/tokens';
import {formatKickOff} from '../../../utils/formatMatch';
import {joinDetails} from '../../../utils/formatProfile';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import TrailingRow from '../../ui/TrailingRow';
import Typography from '../../ui/Typography';

/** Offers to repeat the organiser's latest match for two weeks after it was played. */
export default function RepeatCard(): ReactElement | null {
  const {t} = useTranslation();
  const now = useNow();
  const match = useLatestOwnMatch().data?.match;
  const {repeatMatch, isPending} = useRepeatMatch();
  if (
    !match ||
    match.hidden ||
    getMatchPhase(match, now) !== 'played' ||
    now > match.startsAt + 2 * WEEK_MS
  ) {
    return null;
  }
  return (
    <Card isPadded style={styles.card}>
      <TrailingRow
        trailing={
          <Button
            variant="secondary"
            size="small"
            icon={Repeat}
            label={t('matches.repeat.action')}
            isLoading={isPending}
            onPress={() => repeatMatch(match)}
          />
        }>
        <Typography variant="bodyStrong">
          {t('matches.repeat.title')}
        </Typography>
        <Typography variant="meta" color="muted">
          {joinDetails(
            match.neighbourhood,
            formatKickOff(getNextWeeklyStart(match.startsAt, now)),
          )}
        </Typography>
      </TrailingRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
});
