import { Buffer } from 'buffer';
import type { MonitorEvent } from '../../../domain/call-monitor/monitor-event';
import type { Socket, SocketFactory } from '../../../domain/platform/sockets';
import { getDeviceKind } from './calls.api';

const CALL_MONITOR_PORT = 1012;
const CONNECT_TIMEOUT_MS = 3000;
const MAX_LINE_LENGTH = 512;

/** A dialled number can end in `#`, which makes the router dial at once. */
const parseNumber = (field = '') => field.replace(/#$/, '');

/** Returns undefined for an unknown line. The date is ignored: the router's clock can be wrong. */
function parseLine(line: string): MonitorEvent | undefined {
  const [, type, id = '', ...fields] = line.trim().split(';');
  if (line.length > MAX_LINE_LENGTH || !/^\d+$/.test(id)) {
    return undefined;
  }
  const connectionId = Number(id);
  switch (type) {
    case 'RING':
      return { type: 'ring', connectionId, number: parseNumber(fields[0]) };
    case 'CALL':
      return { type: 'dial', connectionId, number: parseNumber(fields[2]) };
    case 'CONNECT':
      return {
        type: 'connect',
        connectionId,
        number: parseNumber(fields[1]),
        deviceKind: getDeviceKind(Number(fields[0])),
      };
    case 'DISCONNECT':
      return { type: 'disconnect', connectionId, durationSec: Number(fields[0]) || 0 };
    default:
      return undefined;
  }
}

/** Returns a function that takes a stream's chunks, and returns the events that each completes. */
export function createMonitorParser(): (chunk: Uint8Array) => MonitorEvent[] {
  let partialLine = '';
  return chunk => {
    const lines = (partialLine + Buffer.from(chunk).toString('latin1')).split('\n');
    // One character beyond the limit marks the line as too long.
    partialLine = (lines.pop() ?? '').slice(0, MAX_LINE_LENGTH + 1);
    return lines.flatMap(line => parseLine(line) ?? []);
  };
}

/** The stream is plaintext, so `host` must be an address whose certificate was just verified. */
export function connectCallMonitor(
  sockets: SocketFactory,
  host: string,
  { onEvents, onClose }: { onEvents: (events: MonitorEvent[]) => void; onClose: () => void },
): Promise<Socket> {
  const parseChunk = createMonitorParser();
  return sockets.connectTcp({
    host,
    port: CALL_MONITOR_PORT,
    timeoutMs: CONNECT_TIMEOUT_MS,
    onData: chunk => onEvents(parseChunk(chunk)),
    onClose,
  });
}
