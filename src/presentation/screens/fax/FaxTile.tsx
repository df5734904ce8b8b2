export function FaxTile() {
  return null;
}
