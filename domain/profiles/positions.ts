import {z} from 'zod/v3';

export const POSITIONS = [
  'GK',
  'CB',
  'FB',
  'DM',
  'CM',
  'AM',
  'W',
  'ST',
] as const;
export type Position = (typeof POSITIONS)[number];

export const positionSchema = z.enum(POSITIONS);

/** Distinct positions. The first is the player's main position. */
export const positionsSchema = z
  .array(positionSchema)
  .max(POSITIONS.length)
  .transform(positions => [...new Set(positions)]);
