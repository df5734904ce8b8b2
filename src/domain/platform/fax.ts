import type { ComponentType } from 'react';

/** A temporary copy of a file that the user chose. */
export interface PickedFile {
  uri: string;
  byteCount: number;
}

/** Each picker resolves to an empty list when the user cancels it. */
export interface FilePicker {
  takePhoto(): Promise<PickedFile[]>;
  pickPictures(maxCount: number): Promise<PickedFile[]>;
  pickPdf(): Promise<PickedFile[]>;
  removeCopy(file: PickedFile): Promise<void>;
}

export interface Size {
  width: number;
  height: number;
}

/** Four bytes a pixel without row padding. Colours are premultiplied with alpha. */
export interface RawPixels extends Size {
  buffer: ArrayBuffer;
  /** The order of a pixel's bytes, such as `RGBA` or `BGRA`. */
  pixelFormat: string;
}

export interface DecodedImage extends Size {
  /** The EXIF orientation (1 to 8) that the decoder did not apply. 1 is upright. */
  orientation: number;
  /** Scales the image to `size`, and releases it. */
  readPixels(size: Size): Promise<RawPixels>;
}

export interface ImageDecoder {
  decodePicture(uri: string): Promise<DecodedImage>;
  /** For an encrypted PDF, it rejects with a message that contains "password". */
  countPdfPages(uri: string): Promise<number>;
  renderPdfPage(uri: string, pageIndex: number): Promise<DecodedImage>;
}

export interface PdfViewProps {
  /** A local file. */
  uri: string;
  initialPageNumber: number;
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

export interface FaxPlatform {
  filePicker: FilePicker;
  imageDecoder: ImageDecoder;
  /** Fills its parent with pages that scroll and zoom. */
  PdfView: ComponentType<PdfViewProps>;
}
