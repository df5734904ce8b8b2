import { lightFormat } from 'date-fns/lightFormat';
import type { FakeCallList } from '../call-list';
import type { FakeCall } from '../sample-calls';
import type { MonitorServer } from './monitor-server';

const KITCHEN_PHONE = { device: 'Kitchen', port: 10 };

interface ActiveCall {
  connectionId: number;
  /** The call's entry in the call list. */
  entry: FakeCall;
  connectedAt?: number;
}

/** Calls in progress. Each step sends its line, and changes the call list as a real router does. */
export class FakeCallMonitor {
  private activeCalls: ActiveCall[] = [];

  constructor(
    readonly server: MonitorServer,
    private readonly calls: FakeCallList,
  ) {}

  startIncomingCall(party: Partial<FakeCall>): ActiveCall {
    const call = this.addCall({ ...party, type: 'activeIncoming' });
    this.sendLine('RING', call, [call.entry.number, call.entry.ownNumber, 'SIP0']);
    return call;
  }

  startOutgoingCall(party: Partial<FakeCall>): ActiveCall {
    const call = this.addCall({ ...KITCHEN_PHONE, ...party, type: 'activeOutgoing' });
    const { port, ownNumber, number } = call.entry;
    this.sendLine('CALL', call, [port, ownNumber, `${number}#`, 'SIP0']);
    return call;
  }

  /** Answers `call`, or else the oldest unanswered one. */
  answerCall(
    call = this.activeCalls.find(({ connectedAt }) => !connectedAt),
    phone = KITCHEN_PHONE,
  ) {
    if (call) {
      call.connectedAt = Date.now();
      Object.assign(call.entry, phone);
      this.sendLine('CONNECT', call, [phone.port, call.entry.number]);
    }
  }

  /** Ends `call`, or else the oldest one. */
  hangUp(call = this.activeCalls[0]): void {
    if (!call) {
      return;
    }
    const { entry, connectedAt } = call;
    const durationSec = connectedAt ? Math.floor((Date.now() - connectedAt) / 1000) + 1 : 0;
    const incomingType = connectedAt ? 'incoming' : 'missed';
    entry.type = entry.type === 'activeOutgoing' ? 'outgoing' : incomingType;
    entry.durationMinutes = Math.ceil(durationSec / 60);
    this.activeCalls = this.activeCalls.filter(other => other !== call);
    this.sendLine('DISCONNECT', call, [durationSec]);
  }

  /** As on a real router, a call gets the lowest free connection id. */
  private addCall(fields: Partial<FakeCall>): ActiveCall {
    const usedIds = this.activeCalls.map(call => call.connectionId);
    let connectionId = 0;
    while (usedIds.includes(connectionId)) {
      connectionId += 1;
    }
    const call = { connectionId, entry: this.calls.add(fields) };
    this.activeCalls.push(call);
    return call;
  }

  private sendLine(type: string, { connectionId }: ActiveCall, fields: (string | number)[]): void {
    const date = lightFormat(new Date(), 'dd.MM.yy HH:mm:ss');
    this.server.sendText(`${[date, type, connectionId, ...fields].join(';')};\r\n`);
  }
}
