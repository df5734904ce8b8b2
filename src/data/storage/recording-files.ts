import type { FileStore } from '../../domain/platform/storage';
import { getRouterPrefix } from '../../domain/routers/router';
import { getCalendarDay } from '../../domain/routers/router-time';
import type { Voicemail } from '../../domain/voicemail/voicemail';

function getDirectory(routerId: string, message: Voicemail): string {
  return `${getRouterPrefix(routerId)}voicemail/${message.id.replace(/\W/g, '-')}`;
}

/** The directory identifies the message, so the file can have a name that is fit for sharing. */
export function getRecordingPath(routerId: string, message: Voicemail): string {
  return `${getDirectory(routerId, message)}/voicemail-${getCalendarDay(message.date)}.wav`;
}

/** A failure is not reported: the messages are gone, and their files go with the router at the latest. */
export async function removeRecordings(
  files: FileStore,
  routerId: string,
  messages: Voicemail[],
): Promise<void> {
  await Promise.allSettled(messages.map(message => files.remove(getDirectory(routerId, message))));
}
