import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  BADGE_POINTS,
  getNextBadge,
  type AttributeScore,
} from '../../../../domain/endorsements/playStyle';
import {spacing} from '../../../styles/tokens';
import {formatDecimal, formatPoints} from '../../../utils/formatPoints';
import {joinDetails} from '../../../utils/formatProfile';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import ProgressBar from '../../ui/ProgressBar';
import Typography from '../../ui/Typography';
import BadgeEmblem from './BadgeEmblem';

interface Props {
  score: AttributeScore;
  showsProgress: boolean;
}

export default function BadgeCard({score, showsProgress}: Props): ReactElement {
  const {t} = useTranslation();
  const {attribute, badge, points} = score;
  const nextBadge = getNextBadge(points);
  const title = t(`common.attributes.${attribute}`);
  const progressText = nextBadge
    ? t('endorsements.badges.nextBadge', {
        badge: t(`common.badges.${nextBadge}`),
        points: formatDecimal(BADGE_POINTS[nextBadge] - points),
      })
    : t('endorsements.badges.topBadge');
  const label = joinDetails(
    title,
    badge !== 'none' && t(`common.badges.${badge}`),
    formatPoints(points),
    showsProgress && progressText,
  );
  return (
    <Card accessible role="group" aria-label={label} style={styles.card}>
      <BadgeEmblem score={score} />
      <Column gap="none">
        <Typography variant="bodyStrong" align="center">
          {title}
        </Typography>
        <Typography variant="caption" color="muted" align="center">
          {badge !== 'none' && (
            <>
              <Typography variant="captionStrong" color={badge}>
                {t(`common.badges.${badge}`)}
              </Typography>
              {' · '}
            </>
          )}
          {formatPoints(points).replace(' ', '\u00a0')}
        </Typography>
      </Column>
      {showsProgress && (
        <Column gap="xs" style={styles.progress}>
          <ProgressBar
            fraction={nextBadge ? points / BADGE_POINTS[nextBadge] : 1}
            label={progressText}
            color={nextBadge ?? 'gold'}
          />
          <Typography variant="label" color="muted" align="center">
            {progressText}
          </Typography>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  progress: {
    alignSelf: 'stretch',
    marginTop: 'auto',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
