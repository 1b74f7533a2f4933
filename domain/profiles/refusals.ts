export type ProfilesRefusalCode = never;
