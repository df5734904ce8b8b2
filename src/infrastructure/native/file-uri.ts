export function toFilePath(fileUri: string): string {
  return decodeURI(fileUri.replace('file://', ''));
}
