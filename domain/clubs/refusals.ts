export type ClubsRefusalCode = never;
