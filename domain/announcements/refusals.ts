export type AnnouncementsRefusalCode = never;
