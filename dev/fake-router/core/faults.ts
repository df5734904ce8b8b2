import type { ServerResponse } from 'node:http';
import { createReply, createStatusReply, type FakeReply } from './http';
import { createFaultReply } from './soap';

/** `reset`, `truncatedBody` and `lostReply` execute the request; the others do not. */
export type Fault =
  | 'silence'
  | 'reset'
  | 'lostReply'
  | 'truncatedBody'
  | 'oversizedBody'
  | 'unexpectedDocument'
  | { soapFault: number }
  | { status: number };

const OVERSIZED_BYTE_COUNT = 60 * 1024 * 1024;

interface FaultRule {
  requestName: string;
  fault: Fault;
  /** How many more requests are answered normally before the fault applies. */
  skipCount: number;
  remainingCount: number;
}

export class FaultInjector {
  latencyMs = 0;
  private rules: FaultRule[] = [];

  /** Applies `fault` to the requests with this name in the request log, or to all for `*`. */
  inject(requestName: string, fault: Fault, count = Infinity): void {
    this.rules.push({ requestName, fault, skipCount: 0, remainingCount: count });
  }

  /** Applies `fault` to all requests after the next `skipCount`. Digest challenges do not count. */
  injectAfter(skipCount: number, fault: Fault): void {
    this.rules.push({ requestName: '*', fault, skipCount, remainingCount: Infinity });
  }

  clear(): void {
    this.rules = [];
  }

  /** Sends the reply of `execute`, or what an injected fault makes of it. */
  sendReply(requestName: string, response: ServerResponse, execute: () => FakeReply): void {
    const rule = this.rules.find(
      candidate =>
        candidate.remainingCount > 0 && ['*', requestName].includes(candidate.requestName),
    );
    const substitute = rule?.skipCount === 0 ? createSubstituteReply(rule.fault) : undefined;
    const reply = substitute ?? execute();
    // A digest challenge passes, so that the fault hits the request that takes effect.
    if (!rule || (!substitute && reply.status === 401)) {
      writeReply(response, reply);
    } else if (rule.skipCount > 0) {
      rule.skipCount -= 1;
      writeReply(response, reply);
    } else {
      rule.remainingCount -= 1;
      writeFaultyReply(response, reply, rule.fault);
    }
  }
}

function createSubstituteReply(fault: Fault): FakeReply | undefined {
  if (typeof fault === 'object') {
    return 'status' in fault ? createStatusReply(fault.status) : createFaultReply(fault.soapFault);
  }
  const skipsExecution = ['silence', 'oversizedBody', 'unexpectedDocument'].includes(fault);
  return skipsExecution
    ? createReply('text/html', '<html><body><p>Welcome</p></body></html>')
    : undefined;
}

function writeHead(
  response: ServerResponse,
  { status, headers }: FakeReply,
  contentLength: number,
): ServerResponse {
  return response.writeHead(status, { ...headers, 'Content-Length': contentLength });
}

function writeReply(response: ServerResponse, reply: FakeReply): void {
  writeHead(response, reply, Buffer.byteLength(reply.body)).end(reply.body);
}

function writeFaultyReply(response: ServerResponse, reply: FakeReply, fault: Fault): void {
  const body = Buffer.from(reply.body);
  const firstHalf = body.subarray(0, body.length >> 1);
  switch (fault) {
    case 'silence':
      break;
    case 'lostReply':
      response.destroy();
      break;
    case 'reset':
      writeHead(response, reply, body.length + 1).write(firstHalf, () => response.destroy());
      break;
    case 'truncatedBody':
      writeReply(response, { ...reply, body: firstHalf });
      break;
    case 'oversizedBody':
      writeHead(response, reply, OVERSIZED_BYTE_COUNT).write(body);
      break;
    default:
      writeReply(response, reply);
  }
}
