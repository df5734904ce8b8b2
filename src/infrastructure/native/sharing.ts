import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { ShareSheet, UrlOpener } from '../../domain/platform/sharing';
import { removeIfExists } from './file-store';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ uri, mimeType }) {
    // On Android, the library's file provider exposes the cache directory and not the app's files.
    const sourcePath = decodeURI(uri.replace('file://', ''));
    const sharedPath = SHARE_DIRECTORY + sourcePath.slice(sourcePath.lastIndexOf('/'));
    await removeIfExists(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    await copyFile(sourcePath, sharedPath);
    await Share.open({
      url: `file://${encodeURI(sharedPath)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};

export const nativeUrlOpener: UrlOpener = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
