export function CallMonitorButton() {
  return null;
}
