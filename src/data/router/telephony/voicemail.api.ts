import { AppError, hasErrorCode } from '../../../domain/errors';
import type { Mailbox, Voicemail } from '../../../domain/voicemail/voicemail';
import {
  DELETE_MESSAGE,
  GET_MACHINE_INFO,
  GET_MACHINE_LIST,
  GET_MESSAGE_LIST,
  MARK_MESSAGE,
  SET_MACHINE_ENABLE,
} from '../actions/voicemail.actions';
import type { RouterClient } from '../client/router-client';
import { findChildren, getFields, getText, parseXml, type XmlElement } from '../client/xml';
import { fetchDownload, parseDownloadPath } from './downloads.api';
import { parseListDate, parseListDuration } from './list-values';
import { createVoicemailId } from './voicemail-id';
import { isCompleteWav } from './wav';

const MACHINE_INDEXES = [0, 1, 2, 3, 4];
const STORAGE_FULL_BIT = 0b10;

type MachineList = Omit<Mailbox, 'messages'>;

function hasStorageFullBit(status: string): boolean {
  return (Number(status) & STORAGE_FULL_BIT) !== 0;
}

/** The router always lists five machines; `Display` marks those that are set up. */
function parseMachineList(xml: string, routerId: string): MachineList {
  const root = parseXml(xml, 'List');
  const machines = findChildren(root, 'Item')
    .map(getFields)
    .filter(({ Display }) => Display === '1')
    .map(({ Index, Name = '', Enable }) => ({
      index: Number(Index),
      routerId,
      name: Name,
      enabled: Enable === '1',
    }));
  return { machines, isStorageFull: hasStorageFullBit(getText(root, 'Status')) };
}

async function fetchMachinesByIndex({ tr064, routerId }: RouterClient): Promise<MachineList> {
  const list: MachineList = { machines: [], isStorageFull: false };
  for (const index of MACHINE_INDEXES) {
    const info = await tr064.callAction(GET_MACHINE_INFO, { NewIndex: index });
    const enabled = info.NewEnable === '1';
    if (enabled || info.NewName) {
      list.machines.push({ index, routerId, name: info.NewName, enabled });
      list.isStorageFull ||= hasStorageFullBit(info.NewStatus);
    }
  }
  return list;
}

async function fetchMachineList(client: RouterClient): Promise<MachineList> {
  try {
    const { NewTAMList } = await client.tr064.callAction(GET_MACHINE_LIST, {});
    return parseMachineList(NewTAMList, client.routerId);
  } catch (error) {
    // GetList exists since 2016.
    if (hasErrorCode(error, 'featureUnavailable')) {
      return fetchMachinesByIndex(client);
    }
    throw error;
  }
}

/** Returns undefined for an entry without a valid index or date, so that it cannot break the list. */
function parseMessage(element: XmlElement, machineIndex: number): Voicemail | undefined {
  const fields = getFields(element);
  const { Index = '', Number: number = '' } = fields;
  const date = parseListDate(fields.Date ?? '');
  if (!date || !/^\d+$/.test(Index)) {
    return undefined;
  }
  const audioPath = parseDownloadPath(fields.Path ?? '');
  return {
    id: createVoicemailId(audioPath || `${machineIndex}.${Index}`, date, number),
    machineIndex,
    messageIndex: Number(Index),
    number,
    ...(fields.Name && { name: fields.Name }),
    date,
    durationSec: parseListDuration(fields.Duration ?? ''),
    // The vendor document has it the other way round.
    heard: fields.New !== '1',
    audioPath,
  };
}

export function parseMessageList(xml: string, machineIndex: number): Voicemail[] {
  return findChildren(parseXml(xml, 'Root'), 'Message').flatMap(
    element => parseMessage(element, machineIndex) ?? [],
  );
}

export async function fetchMessages(
  { tr064 }: RouterClient,
  machineIndex: number,
): Promise<Voicemail[]> {
  const { NewURL } = await tr064.callAction(GET_MESSAGE_LIST, { NewIndex: machineIndex });
  return NewURL ? parseMessageList(await tr064.fetchDocument(NewURL), machineIndex) : [];
}

export async function fetchMailbox(client: RouterClient): Promise<Mailbox> {
  const machineList = await fetchMachineList(client);
  const messages: Voicemail[] = [];
  // In sequence, so that one socket serves all machines.
  for (const machine of machineList.machines) {
    messages.push(...(await fetchMessages(client, machine.index)));
  }
  messages.sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
  return { ...machineList, messages };
}

export async function fetchRecording(
  client: RouterClient,
  message: Voicemail,
): Promise<Uint8Array> {
  const content = await fetchDownload(client, message.audioPath).catch(error => {
    throw hasErrorCode(error, 'featureUnavailable')
      ? new AppError('recordingMissing', 'Router has no file at audioPath')
      : error;
  });
  if (!isCompleteWav(content)) {
    throw new AppError(
      'unexpectedReply',
      `Download of ${content.length} bytes is not a complete WAV file`,
    );
  }
  return content;
}

export async function writeMachineEnabled(
  { tr064 }: RouterClient,
  machineIndex: number,
  enabled: boolean,
): Promise<void> {
  await tr064.callAction(SET_MACHINE_ENABLE, { NewIndex: machineIndex, NewEnable: enabled });
}

export async function markMessage(
  { tr064 }: RouterClient,
  { machineIndex, messageIndex }: Voicemail,
  heard: boolean,
): Promise<void> {
  await tr064.callAction(MARK_MESSAGE, {
    NewIndex: machineIndex,
    NewMessageIndex: messageIndex,
    NewMarkedAsRead: heard,
  });
}

export async function deleteMessage(
  { tr064 }: RouterClient,
  { machineIndex, messageIndex }: Voicemail,
): Promise<void> {
  await tr064.callAction(DELETE_MESSAGE, { NewIndex: machineIndex, NewMessageIndex: messageIndex });
}
