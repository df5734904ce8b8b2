export function DiversionsTile() {
  return null;
}
