export type MediaRefusalCode = never;
