import {
  ATTRIBUTES,
  type Attribute,
  type Badge,
  type PlayStyle,
} from '../endorsements/types';

export interface EarnedBadge {
  attribute: Attribute;
  badge: Exclude<Badge, 'none'>;
  points: number;
}

/** Returns the badge with the most points, or null if the player has none. */
export function getBestBadge(playStyle: PlayStyle): EarnedBadge | null {
  const badges = ATTRIBUTES.flatMap(attribute => {
    const score = playStyle[attribute];
    return score && score.badge !== 'none'
      ? [{attribute, badge: score.badge, points: score.points}]
      : [];
  });
  return (
    badges.sort((first, second) => second.points - first.points)[0] ?? null
  );
}
