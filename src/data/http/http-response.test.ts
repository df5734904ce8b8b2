import fc from 'fast-check';
import { ResponseReader } from './http-response';

function readInTwoChunks(message: Buffer, splitIndex: number) {
  const reader = new ResponseReader(10_000);
  reader.readChunk(message.subarray(0, splitIndex));
  return reader.readChunk(message.subarray(splitIndex));
}

test('reads any body, wherever the message is split', () => {
  fc.assert(
    fc.property(fc.uint8Array(), fc.nat(60), (body, splitIndex) => {
      const message = Buffer.concat([
        Buffer.from(`HTTP/1.1 200 OK\r\nContent-Length: ${body.length}\r\n\r\n`),
        body,
      ]);

      expect(readInTwoChunks(message, splitIndex)?.body).toEqual(Buffer.from(body));
    }),
  );
});

test('reads a chunked body', () => {
  const message = Buffer.from(
    'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n2\r\nab\r\n1\r\nc\r\n0\r\n\r\n',
  );

  expect(readInTwoChunks(message, 50)?.body.toString()).toBe('abc');
});

test('reads a body that ends with the connection', () => {
  const reader = new ResponseReader(100);
  reader.readChunk(Buffer.from('HTTP/1.0 200 OK\r\n\r\nabc'));

  expect(reader.readEnd()?.body.toString()).toBe('abc');
});

test('returns no response for a body shorter than its Content-Length', () => {
  const reader = new ResponseReader(100);
  reader.readChunk(Buffer.from('HTTP/1.1 200 OK\r\nContent-Length: 9\r\n\r\nabc'));

  expect(reader.readEnd()).toBeUndefined();
});

test('does not keep a connection whose headers say both close and keep-alive', () => {
  const message = Buffer.from(
    'HTTP/1.1 200 OK\r\nCONNECTION: close\r\nConnection: Keep-Alive\r\nContent-Length: 0\r\n\r\n',
  );

  expect(readInTwoChunks(message, 0)?.keepsAlive).toBe(false);
});

test('rejects an oversized reply by its Content-Length', () => {
  const head = Buffer.from('HTTP/1.1 200 OK\r\nContent-Length: 101\r\n\r\n');

  expect(() => new ResponseReader(100).readChunk(head)).toThrow('Reply exceeds 100 bytes');
});
