import { lightFormat } from 'date-fns/lightFormat';
import { createJsonReply, createXmlReply } from './core/http';
import type { RouterCore } from './core/router-core';
import { renderFields } from './core/xml';
import { CALL_TYPE_CODES, createSampleCalls, type FakeCall } from './sample-calls';
import { KNOWN_PARTIES, OWN_NUMBERS } from './sample-household';

const SAMPLE_CALL_COUNT = 260;

export function formatListDate(date: Date): string {
  return lightFormat(date, 'dd.MM.yy HH:mm');
}

export function formatListDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

function renderCall(call: FakeCall): string {
  const parties =
    call.type === 'outgoing' || call.type === 'activeOutgoing'
      ? { Called: call.number, Caller: `SIP: ${call.ownNumber}`, CallerNumber: call.ownNumber }
      : { Caller: call.number, Called: `SIP: ${call.ownNumber}`, CalledNumber: call.ownNumber };
  return `<Call>${renderFields({
    Id: call.id,
    Type: CALL_TYPE_CODES[call.type],
    ...parties,
    Name: call.name,
    Numbertype: 'sip',
    Device: call.device,
    Port: call.port,
    Date: formatListDate(call.date),
    Duration: formatListDuration(call.durationMinutes),
    Count: '',
    Path: call.path,
  })}</Call>`;
}

export class FakeCallList {
  /** Newest first. */
  entries: FakeCall[] = [];
  capacity = 400;
  isEnabled = true;
  private nextId = 1;

  constructor(private readonly core: RouterCore) {
    const { tr064, web, triggers } = core;
    tr064.addAction('X_AVM-DE_OnTel:1', 'GetCallList', {
      right: 'Phone',
      handleAction: (_args, { request }) => ({
        NewCallListURL: this.isEnabled
          ? `${request.baseUrl}/calllist.lua?sid=${tr064.createUrlSid()}`
          : '',
      }),
    });
    tr064.addDocument('/calllist.lua', ({ fields }) => {
      const maxCount = Number(fields.get('max') ?? 999);
      const calls = this.entries.slice(0, maxCount).map(renderCall);
      return createXmlReply(
        `<root>\n<!-- max:${maxCount} -->\n<timestamp>1767225600</timestamp>\n${calls.join('\n')}</root>`,
      );
    });
    web.addPage('/fon_num/foncalls_list.lua', {
      right: 'Phone',
      handleRequest: ({ fields }) => {
        if (fields.has('clear') && fields.get('callstab') === 'all') {
          this.clear();
        }
        return createJsonReply({ pid: 'calls', data: {} });
      },
    });
    triggers.set('Add a missed call', () => this.add({ type: 'missed', ...KNOWN_PARTIES.arne }));
    this.loadSamples(SAMPLE_CALL_COUNT);
  }

  /** Returns the stored call, which a test can change, for instance to end an active call. */
  add(fields: Partial<FakeCall>): FakeCall {
    const call = this.createCall(fields);
    this.insertCalls([call]);
    return call;
  }

  /** As on a real router, ids then restart at 1. */
  clear(): void {
    this.entries = [];
    this.nextId = 1;
  }

  loadSamples(count: number): void {
    this.clear();
    const samples = createSampleCalls(count, this.core.options.sampleTime);
    this.insertCalls(samples.map(fields => this.createCall(fields)).reverse());
  }

  private createCall(fields: Partial<FakeCall>): FakeCall {
    return {
      id: this.nextId++,
      type: 'missed',
      number: '',
      name: '',
      ownNumber: OWN_NUMBERS.family,
      device: '',
      port: -1,
      date: new Date(),
      durationMinutes: 0,
      path: '',
      ...fields,
    };
  }

  private insertCalls(newestFirst: FakeCall[]): void {
    this.entries = [...newestFirst, ...this.entries]
      .sort((first, second) => second.date.getTime() - first.date.getTime())
      .slice(0, this.capacity);
  }
}
