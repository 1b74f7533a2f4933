export const ATTRIBUTES = [
  'speed',
  'passer',
  'finisher',
  'dribbler',
  'header',
  'reflexes',
  'tackler',
  'stamina',
  'vision',
] as const;
export type Attribute = (typeof ATTRIBUTES)[number];

export type Badge = 'none' | 'bronze' | 'silver' | 'gold';

export type PlayStyle = Partial<
  Record<Attribute, {points: number; badge: Badge}>
>;
