import { stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { AppError } from '../../domain/errors';
import { assertFileSize } from '../../domain/fax/fax-form';
import type { FilePicker, PickedFile } from '../../domain/platform/fax';
import { toFilePath } from './file-uri';

function readAssets({ assets = [], errorCode }: ImagePickerResponse): PickedFile[] {
  if (errorCode) {
    const code = errorCode === 'camera_unavailable' ? 'cameraUnavailable' : 'faxPictureDamaged';
    throw new AppError(code, `Image picker failed with ${errorCode}`);
  }
  return assets.flatMap(({ uri, fileSize = 0 }) => (uri ? { uri, byteCount: fileSize } : []));
}

async function pickAndCopyPdf(): Promise<PickedFile> {
  const [{ uri, size }] = await pick({ type: types.pdf });
  // Before the copy, which would first download a cloud file.
  assertFileSize(size ?? 0);
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'fax.pdf' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new AppError('faxPdfDamaged', 'Picked PDF could not be copied');
  }
  return { uri: copy.localUri, byteCount: (await stat(toFilePath(copy.localUri))).size };
}

export const nativeFilePicker: FilePicker = {
  async takePhoto() {
    // Android uses the system's camera app. iOS would show a black picture without the permission.
    if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === 'blocked') {
      throw new AppError('cameraDenied', 'Camera permission is blocked');
    }
    return readAssets(await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }));
  },

  pickPictures: async maxCount =>
    readAssets(await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount })),

  async pickPdf() {
    try {
      return [await pickAndCopyPdf()];
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },

  removeCopy: ({ uri }) => unlink(toFilePath(uri)),
};
