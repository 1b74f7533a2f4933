import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BADGE_POINTS,
  getAttributeScores,
} from '../../../../domain/endorsements/playStyle';
import type {PlayStyle} from '../../../../domain/endorsements/types';
import Column from '../../ui/Column';
import SectionHeading from '../../ui/SectionHeading';
import Typography from '../../ui/Typography';
import BadgeCard from './BadgeCard';
import TileGrid from './TileGrid';

interface Props {
  playStyle: PlayStyle;
  isOwn: boolean;
}

export default function BadgeSection({playStyle, isOwn}: Props): ReactElement {
  const {t} = useTranslation();
  const scores = getAttributeScores(playStyle);
  return (
    <Column>
      <SectionHeading title={t('endorsements.badges.title')} />
      {scores.length > 0 ? (
        <TileGrid>
          {scores.map(score => (
            <BadgeCard
              key={score.attribute}
              score={score}
              showsProgress={isOwn}
            />
          ))}
        </TileGrid>
      ) : (
        <Typography color="muted">
          {isOwn
            ? t('endorsements.badges.ownEmpty', BADGE_POINTS)
            : t('endorsements.badges.empty')}
        </Typography>
      )}
    </Column>
  );
}
