export type EndorsementsRefusalCode = never;
