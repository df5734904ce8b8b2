export function VoicemailTile() {
  return null;
}
