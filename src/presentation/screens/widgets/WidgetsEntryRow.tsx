export function WidgetsEntryRow() {
  return null;
}
