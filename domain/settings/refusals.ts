export type SettingsRefusalCode = never;
