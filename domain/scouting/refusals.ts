export type ScoutingRefusalCode = never;
