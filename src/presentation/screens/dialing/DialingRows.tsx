export function DialNumberRow() {
  return null;
}

export function CallthroughRow() {
  return null;
}
