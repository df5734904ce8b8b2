export function BlockListRow() {
  return null;
}
