export function SettingsEntryRow() {
  return null;
}
