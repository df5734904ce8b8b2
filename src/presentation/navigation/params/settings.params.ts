export type SettingsParams = { Settings: undefined; Permissions: undefined; About: undefined };
