import type { FakeCallList } from '../call-list';
import type { FakeDownloads } from '../downloads';
import type { FakeCall } from '../sample-calls';
import { OWN_NUMBERS } from '../sample-household';
import { createSampleWav } from './sample-audio';

const FIRST_MACHINE_PORT = 40;

interface RecordingOptions {
  durationSec?: number;
  isNew?: boolean;
}

export interface FakeMessage {
  machineIndex: number;
  index: number;
  isNew: boolean;
  filePath: string;
  call: FakeCall;
}

/** For the newest missed calls of the sample call list, newest first. */
const SAMPLE_RECORDINGS: RecordingOptions[] = [
  { durationSec: 42 },
  { durationSec: 6, isNew: false },
  { durationSec: 25 },
  { durationSec: 68, isNew: false },
];

export class FakeVoicemail {
  readonly machines = [
    { name: 'Family', isEnabled: true, isConfigured: true },
    { name: 'Home office', isEnabled: false, isConfigured: true },
    ...Array.from({ length: 3 }, () => ({ name: '', isEnabled: false, isConfigured: false })),
  ];
  /** The latest addition first. */
  messages: FakeMessage[] = [];
  isStorageFull = false;

  constructor(
    private readonly calls: FakeCallList,
    private readonly downloads: FakeDownloads,
    private readonly recordingDirectory: string,
  ) {
    const missedCalls = calls.entries.filter(call => call.type === 'missed');
    const samples = [...missedCalls.slice(0, SAMPLE_RECORDINGS.length).entries()];
    for (const [index, call] of samples.reverse()) {
      this.recordCall(call, SAMPLE_RECORDINGS[index]);
    }
  }

  /** Adds a message and its call. The second machine takes the calls to the office number. */
  addMessage({
    durationSec,
    isNew,
    ...callFields
  }: RecordingOptions & Partial<FakeCall>): FakeMessage {
    return this.recordCall(this.calls.add(callFields), { durationSec, isNew });
  }

  /** As on a real router, the message's call keeps its path, and the next message reuses it. */
  deleteMessage(message: FakeMessage): void {
    this.messages = this.messages.filter(other => other !== message);
    this.downloads.delete(message.filePath);
  }

  clear(): void {
    this.messages.forEach(message => this.deleteMessage(message));
  }

  listMessages(machineIndex: number): FakeMessage[] {
    return this.messages.filter(message => message.machineIndex === machineIndex);
  }

  private findFreeIndex(machineIndex: number): number {
    const usedIndexes = new Set(this.listMessages(machineIndex).map(message => message.index));
    let index = 0;
    while (usedIndexes.has(index)) {
      index += 1;
    }
    return index;
  }

  private recordCall(
    call: FakeCall,
    { durationSec = 12, isNew = true }: RecordingOptions = {},
  ): FakeMessage {
    const machineIndex = call.ownNumber === OWN_NUMBERS.office ? 1 : 0;
    const index = this.findFreeIndex(machineIndex);
    const filePath = `${this.recordingDirectory}/rec.${machineIndex}.${String(index).padStart(3, '0')}`;
    this.downloads.set(filePath, () => createSampleWav(durationSec, call.id));
    Object.assign(call, {
      type: 'incoming',
      device: this.machines[machineIndex]?.name,
      port: FIRST_MACHINE_PORT + machineIndex,
      durationMinutes: Math.ceil(durationSec / 60),
      path: `/download.lua?path=${filePath}`,
    } satisfies Partial<FakeCall>);
    const message = { machineIndex, index, isNew, filePath, call };
    this.messages.unshift(message);
    return message;
  }
}
