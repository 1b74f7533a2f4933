export type BlocksRefusalCode = never;
