export function ComputersSection() {
  return null;
}
