export function SmartHomeScreen() {
  return null;
}
