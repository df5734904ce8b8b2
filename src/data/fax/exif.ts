import { Buffer } from 'buffer';
import { UPRIGHT } from '../../domain/fax/page-layout';

const JPEG_START = 0xffd8;
const EXIF_SEGMENT = 0xffe1;
const ORIENTATION_TAG = 0x0112;
const TAG_LENGTH = 12;

function readTiffOrientation(tiff: Uint8Array): number {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = view.getUint16(0) === 0x4949;
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const tagCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < tagCount; index++) {
    const offset = directoryOffset + 2 + index * TAG_LENGTH;
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(offset + 8, isLittleEndian);
    }
  }
  return UPRIGHT;
}

function readJpegOrientation(jpeg: Buffer): number {
  for (let offset = 2; jpeg[offset] === 0xff; offset += 2 + jpeg.readUInt16BE(offset + 2)) {
    const identifier = jpeg.toString('latin1', offset + 4, offset + 8);
    if (jpeg.readUInt16BE(offset) === EXIF_SEGMENT && identifier === 'Exif') {
      return readTiffOrientation(jpeg.subarray(offset + 10));
    }
  }
  return UPRIGHT;
}

/** Reads the orientation from the first bytes of a JPEG. Every other file counts as upright. */
export function readExifOrientation(fileStart: Uint8Array): number {
  const bytes = Buffer.from(fileStart);
  try {
    return bytes.readUInt16BE(0) === JPEG_START ? readJpegOrientation(bytes) : UPRIGHT;
  } catch {
    // Damaged metadata points outside the data. The picture itself can still be intact.
    return UPRIGHT;
  }
}
