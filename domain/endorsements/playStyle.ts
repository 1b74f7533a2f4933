import {
  ATTRIBUTES,
  type Attribute,
  type Badge,
  type Endorsement,
  type PlayStyle,
} from './types';

export const BADGE_POINTS = {bronze: 5, silver: 15, gold: 40} as const;

const BADGES_ASCENDING = ['bronze', 'silver', 'gold'] as const;

export interface AttributeScore {
  attribute: Attribute;
  points: number;
  badge: Badge;
}

export function getBadge(points: number): Badge {
  return (
    BADGES_ASCENDING.filter(badge => points >= BADGE_POINTS[badge]).at(-1) ??
    'none'
  );
}

/** Returns null once `points` has earned gold. */
export function getNextBadge(points: number): Exclude<Badge, 'none'> | null {
  return BADGES_ASCENDING.find(badge => points < BADGE_POINTS[badge]) ?? null;
}

/** Returns the attributes that have points, highest first. */
export function getAttributeScores(playStyle: PlayStyle): AttributeScore[] {
  return ATTRIBUTES.flatMap(attribute => {
    const score = playStyle[attribute];
    return score ? {attribute, ...score} : [];
  }).sort((first, second) => second.points - first.points);
}

function getContribution(
  endorsement: Endorsement | undefined,
  attribute: Attribute,
): number {
  return endorsement &&
    !endorsement.voided &&
    endorsement.attributes.includes(attribute)
    ? endorsement.weight
    : 0;
}

/** Returns `playStyle` after `next` has replaced `previous`. Weights are multiples of 0.5, so the sums are exact. */
export function applyEndorsementChange(
  playStyle: PlayStyle,
  previous: Endorsement | undefined,
  next: Endorsement | undefined,
): PlayStyle {
  const updated: PlayStyle = {};
  for (const attribute of ATTRIBUTES) {
    const points =
      (playStyle[attribute]?.points ?? 0) -
      getContribution(previous, attribute) +
      getContribution(next, attribute);
    if (points > 0) {
      updated[attribute] = {points, badge: getBadge(points)};
    }
  }
  return updated;
}
