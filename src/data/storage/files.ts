import { AppError } from '../../domain/errors';
import type { FileStore } from '../../domain/platform/storage';

// A path can hold a caller's number, so neither it nor the system's message is passed on.
function throwStorageError(): never {
  throw new AppError('storageFailed', 'File could not be written or removed');
}

export function writeFile(files: FileStore, path: string, content: Uint8Array): Promise<void> {
  return files.write(path, content).catch(throwStorageError);
}

export function removeDirectory(files: FileStore, path: string): Promise<void> {
  return files.remove(path).catch(throwStorageError);
}
