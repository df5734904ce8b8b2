import { createReply, createStatusReply } from './core/http';
import type { RouterCore } from './core/router-core';

/** Serves `/download.lua?path=`. Returns the router's files by path; each is created on request. */
export function installDownloads({ tr064 }: RouterCore) {
  const files = new Map<string, () => Uint8Array>();
  tr064.addDocument('/download.lua', ({ fields }) => {
    const createContent = files.get(fields.get('path') ?? '');
    return createContent
      ? createReply('application/octet-stream', createContent())
      : createStatusReply(404);
  });
  return files;
}

export type FakeDownloads = ReturnType<typeof installDownloads>;
