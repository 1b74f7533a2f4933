import {getAttributeScores} from '../endorsements/playStyle';
import type {Attribute, Badge, PlayStyle} from '../endorsements/types';

export interface EarnedBadge {
  attribute: Attribute;
  badge: Exclude<Badge, 'none'>;
}

/** Returns the badge with the most points, or null if the player has none. */
export function getBestBadge(playStyle: PlayStyle): EarnedBadge | null {
  const [best] = getAttributeScores(playStyle);
  return best && best.badge !== 'none'
    ? {attribute: best.attribute, badge: best.badge}
    : null;
}
