import type { FaxPlatform } from '../../domain/platform/fax';
import { nativeFilePicker } from './file-picker';
import { nativeImageDecoder } from './image-decoder';
import { NativePdfView } from './NativePdfView';

export const nativeFaxPlatform: FaxPlatform = {
  filePicker: nativeFilePicker,
  imageDecoder: nativeImageDecoder,
  PdfView: NativePdfView,
};
