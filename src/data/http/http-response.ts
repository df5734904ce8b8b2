import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import { AppError } from '../../domain/errors';

export interface HttpResponse {
  status: number;
  /** Names are lower case; repeated headers are joined with a comma. */
  headers: Record<string, string>;
  body: Buffer;
  keepsAlive: boolean;
}

function collectHeaders(namesAndValues: string[]): Record<string, string> {
  const headers: Record<string, string> = {};
  for (let index = 0; index < namesAndValues.length; index += 2) {
    const name = String(namesAndValues[index]).toLowerCase();
    const value = String(namesAndValues[index + 1]);
    headers[name] = headers[name] ? `${headers[name]}, ${value}` : value;
  }
  return headers;
}

/** Assembles one response from the chunks of a socket. */
export class ResponseReader {
  private readonly parser = new HTTPParser(HTTPParser.RESPONSE);
  private readonly bodyChunks: Buffer[] = [];
  private receivedBytes = 0;
  private head: Omit<HttpResponse, 'body'> | undefined;
  private response: HttpResponse | undefined;

  constructor(private readonly maxResponseBytes: number) {
    this.parser[HTTPParser.kOnHeadersComplete] = info => {
      this.head = {
        status: info.statusCode,
        headers: collectHeaders(info.headers),
        keepsAlive: info.shouldKeepAlive,
      };
    };
    this.parser[HTTPParser.kOnBody] = (chunk: Buffer, offset, length) => {
      this.bodyChunks.push(chunk.slice(offset, offset + length));
    };
    this.parser[HTTPParser.kOnMessageComplete] = () => {
      this.response = this.head && { ...this.head, body: Buffer.concat(this.bodyChunks) };
    };
  }

  /** Returns the response once `chunk` completes it. */
  readChunk(chunk: Uint8Array): HttpResponse | undefined {
    this.receivedBytes += chunk.length;
    if (
      typeof this.parser.execute(
        Buffer.from(chunk.buffer as ArrayBuffer, chunk.byteOffset, chunk.length),
      ) !== 'number'
    ) {
      throw new AppError('unexpectedReply', 'Reply is not valid HTTP');
    }
    const declaredBytes = Number(this.head?.headers['content-length']);
    if (this.receivedBytes > this.maxResponseBytes || declaredBytes > this.maxResponseBytes) {
      throw new AppError('replyTooLarge', `Reply exceeds ${this.maxResponseBytes} bytes`);
    }
    return this.response;
  }

  /** Returns a response that ends with the connection, or undefined for a truncated one. */
  readEnd(): HttpResponse | undefined {
    this.parser.finish();
    return this.response;
  }
}
