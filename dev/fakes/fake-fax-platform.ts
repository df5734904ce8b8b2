import { Buffer } from 'buffer';
import { useEffect } from 'react';
import type {
  FaxPlatform,
  FilePicker,
  ImageDecoder,
  PdfViewProps,
  PickedFile,
} from '../../src/domain/platform/fax';
import type { FileStore } from '../../src/domain/platform/storage';
import { createFakeImage } from './fake-image';
import type { FakeContext } from './fake-phone';

export interface FakeFile {
  content: Uint8Array;
  /** Stands in for the length of a file that is too large to create. */
  byteCount?: number;
}

/** The fake decoder accepts this content as a picture, and no other. */
export const FAKE_PICTURE: FakeFile = { content: Buffer.from('picture') };

function toPath(files: FileStore, uri: string): string {
  return uri.replace(files.getUri(''), '');
}

class FakeFilePicker implements FilePicker {
  /** What the user chooses in the next picker. Nothing means that they cancel. */
  selection: FakeFile[] = [];

  constructor(private readonly files: FileStore) {}

  takePhoto = () => this.copySelection();
  pickPictures = () => this.copySelection();
  pickPdf = () => this.copySelection();

  removeCopy({ uri }: PickedFile): Promise<void> {
    return this.files.remove(toPath(this.files, uri));
  }

  private copySelection(): Promise<PickedFile[]> {
    const copies = this.selection.map(async ({ content, byteCount = content.length }, index) => {
      const path = `picked/${index}`;
      await this.files.write(path, content);
      return { uri: this.files.getUri(path), byteCount };
    });
    return Promise.all(copies);
  }
}

/** Reads only a file's structure. Every page is white, with a black bar near its top. */
function createFakeImageDecoder(files: FileStore): ImageDecoder {
  const readText = async (uri: string) =>
    Buffer.from(await files.read(toPath(files, uri))).toString('latin1');
  const createPage = () => createFakeImage((_x, y) => (y > 0.1 && y < 0.11 ? 0 : 255));
  return {
    async decodePicture(uri) {
      if ((await readText(uri)) !== 'picture') {
        throw new Error('Failed to load Image from file!');
      }
      return createPage();
    },
    async countPdfPages(uri) {
      const text = await readText(uri);
      if (!text.startsWith('%PDF-') || !text.includes('%%EOF')) {
        throw new Error('file not in PDF format or corrupted');
      }
      if (text.includes('/Encrypt')) {
        throw new Error('password required or incorrect password');
      }
      return text.match(/\/Type \/Page\b/g)?.length ?? 0;
    },
    renderPdfPage: () => Promise.resolve(createPage()),
  };
}

export function createFakeFaxPlatform({ files, activity }: FakeContext) {
  function FakePdfView({ uri }: PdfViewProps) {
    useEffect(() => activity.recordActivity('pdf', uri), [uri]);
    return null;
  }

  return {
    filePicker: new FakeFilePicker(files),
    imageDecoder: createFakeImageDecoder(files),
    PdfView: FakePdfView,
  } satisfies FaxPlatform;
}
