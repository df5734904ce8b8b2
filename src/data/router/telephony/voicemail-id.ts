import type { RouterDateTime } from '../../../domain/routers/router-time';

/**
 * Gives a message the same id in the call list and in the message list. Only the file name in
 * `recordingPath`, `rec.<machine index>.<recording index>`, tells the index in both.
 */
export function createVoicemailId(
  recordingPath: string,
  date: RouterDateTime,
  number: string,
): string {
  const fileName = recordingPath.slice(recordingPath.lastIndexOf('/') + 1);
  return `${fileName}_${date}_${number}`;
}
