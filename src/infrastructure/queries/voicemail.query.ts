import type { RouterClient } from '../../data/router/client/router-client';
import {
  deleteMessage,
  fetchMailbox,
  fetchMessages,
  fetchRecording,
  markMessage,
  writeMachineEnabled,
} from '../../data/router/telephony/voicemail.api';
import { writeFile } from '../../data/storage/files';
import { getRecordingPath, removeRecordings } from '../../data/storage/recording-files';
import { AppError } from '../../domain/errors';
import { mailboxSchema, type Mailbox, type Voicemail } from '../../domain/voicemail/voicemail';
import { defineRouterLock, type AppContext } from '../app-context';
import { defineRouterQuery } from './router-query';

// A write must not use an index that was read before another write.
const runExclusively = defineRouterLock();

function excludeMessages(messages: Voicemail[], excluded: Voicemail[]): Voicemail[] {
  const excludedIds = new Set(excluded.map(message => message.id));
  return messages.filter(message => !excludedIds.has(message.id));
}

/** Also removes the stored audio of messages that were deleted elsewhere. */
async function syncMailbox(client: RouterClient, app: AppContext): Promise<Mailbox> {
  const cachedMessages = voicemailQuery.getData(app, client.routerId)?.messages ?? [];
  const mailbox = await fetchMailbox(client);
  const deletedMessages = excludeMessages(cachedMessages, mailbox.messages);
  await removeRecordings(app.platform.files, client.routerId, deletedMessages);
  return mailbox;
}

export const voicemailQuery = defineRouterQuery({
  name: 'voicemail',
  fetchData: syncMailbox,
  cacheSchema: mailboxSchema,
});

async function removeFromPhone(
  app: AppContext,
  routerId: string,
  messages: Voicemail[],
): Promise<void> {
  await voicemailQuery.setData(app, routerId, mailbox => ({
    ...mailbox,
    messages: excludeMessages(mailbox.messages, messages),
  }));
  await removeRecordings(app.platform.files, routerId, messages);
}

/**
 * Returns those of `messages` that the router still has, as it lists them now, and drops the others
 * from the phone. The index and path of a cached message can belong to a newer one.
 */
async function revalidateMessages(
  client: RouterClient,
  app: AppContext,
  messages: Voicemail[],
): Promise<Voicemail[]> {
  const ids = new Set(messages.map(message => message.id));
  const currentMessages: Voicemail[] = [];
  for (const machineIndex of new Set(messages.map(message => message.machineIndex))) {
    const listedMessages = await fetchMessages(client, machineIndex);
    currentMessages.push(...listedMessages.filter(message => ids.has(message.id)));
  }
  const deletedMessages = excludeMessages(messages, currentMessages);
  if (deletedMessages.length > 0) {
    await removeFromPhone(app, client.routerId, deletedMessages);
  }
  return currentMessages;
}

export async function setMachineEnabled(
  app: AppContext,
  routerId: string,
  { index, enabled }: { index: number; enabled: boolean },
): Promise<void> {
  await app.connections.runOperation(routerId, client =>
    writeMachineEnabled(client, index, enabled),
  );
  await voicemailQuery.setData(app, routerId, mailbox => ({
    ...mailbox,
    machines: mailbox.machines.map(machine =>
      machine.index === index ? { ...machine, enabled } : machine,
    ),
  }));
}

export function setVoicemailsHeard(
  app: AppContext,
  routerId: string,
  { messages, heard }: { messages: Voicemail[]; heard: boolean },
): Promise<void> {
  return runExclusively(app, routerId, () =>
    app.connections.runOperation(routerId, async client => {
      for (const current of await revalidateMessages(client, app, messages)) {
        await markMessage(client, current, heard);
        await voicemailQuery.setData(app, routerId, mailbox => ({
          ...mailbox,
          messages: mailbox.messages.map(message =>
            message.id === current.id ? { ...current, heard } : message,
          ),
        }));
      }
    }),
  );
}

export function deleteVoicemail(
  app: AppContext,
  routerId: string,
  message: Voicemail,
): Promise<void> {
  return runExclusively(app, routerId, () =>
    app.connections.runOperation(routerId, async client => {
      const [current] = await revalidateMessages(client, app, [message]);
      if (current) {
        await deleteMessage(client, current);
        await removeFromPhone(app, routerId, [current]);
      }
    }),
  );
}

/** Returns the URI of the message's audio file. Only the first call needs the router. */
export async function loadRecording(
  app: AppContext,
  routerId: string,
  message: Voicemail,
): Promise<string> {
  const { files } = app.platform;
  const path = getRecordingPath(routerId, message);
  if (!(await files.exists(path))) {
    const content = await app.connections.runOperation(routerId, async client => {
      const [current] = await revalidateMessages(client, app, [message]);
      if (!current) {
        throw new AppError(
          'voicemailDeleted',
          `Machine ${message.machineIndex} no longer lists the message`,
        );
      }
      return fetchRecording(client, current);
    });
    await writeFile(files, path, content);
  }
  return files.getUri(path);
}

export async function shareVoicemail(
  app: AppContext,
  routerId: string,
  message: Voicemail,
): Promise<void> {
  const uri = await loadRecording(app, routerId, message);
  await app.platform.shareSheet.shareFile({ uri, mimeType: 'audio/wav' });
}
