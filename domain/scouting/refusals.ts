export type ScoutingRefusalCode = 'ageRangeInvalid';
