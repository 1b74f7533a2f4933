export type SettingsRefusalCode = 'deletionNotConfirmed';
