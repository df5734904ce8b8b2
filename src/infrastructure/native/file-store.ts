import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { FileStore } from '../../domain/platform/storage';

function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/files/${path}`;
}

export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

export const nativeFileStore: FileStore = {
  read: async path => toByteArray(await readFile(resolvePath(path), 'base64')),

  async write(path, content) {
    const targetPath = resolvePath(path);
    const partialPath = `${targetPath}.partial`;
    await mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    await writeFile(partialPath, fromByteArray(content), 'base64');
    // On iOS, moveFile fails when the target exists.
    await removeIfExists(targetPath);
    await moveFile(partialPath, targetPath);
  },

  exists: path => exists(resolvePath(path)),
  listDirectory: async path =>
    (await exists(resolvePath(path))) ? readdir(resolvePath(path)) : [],
  remove: path => removeIfExists(resolvePath(path)),
  getUri: path => `file://${encodeURI(resolvePath(path))}`,
};
