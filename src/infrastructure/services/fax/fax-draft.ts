import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createThumbnail } from '../../../data/fax/thumbnail';
import { writeFile } from '../../../data/storage/files';
import { AppError, ignoreFailure, type ErrorCode } from '../../../domain/errors';
import { assertFileSize, assertPageCount, MAX_PAGE_COUNT } from '../../../domain/fax/fax-form';
import { createPageBody, rotateHalfTurn } from '../../../domain/fax/page-body';
import { getPageLayout, type Bitmap } from '../../../domain/fax/page-layout';
import type { DecodedImage, PickedFile } from '../../../domain/platform/fax';
import { getRouterPrefix } from '../../../domain/routers/router';
import { defineRouterSingleton, type AppContext } from '../../app-context';
import { countPdfPages } from './pdf-page-count';

export type PageSource = 'camera' | 'pictures' | 'pdf';

export interface DraftPage {
  bodyPath: string;
  thumbnailUri: string;
}

interface DraftState {
  pages: DraftPage[];
  /** Present while pages are being converted or encoded. */
  progress?: { pageNumber: number; pageCount: number };
}

/** Resolves to the directory of all drafts, once the drafts of an earlier launch are removed. */
const prepareDraftsDirectory = defineRouterSingleton(async (app, routerId) => {
  const directory = `${getRouterPrefix(routerId)}fax-drafts`;
  await ignoreFailure(app.platform.files.remove(directory));
  return directory;
});

async function convertImage(decoding: Promise<DecodedImage>, code: ErrorCode): Promise<Bitmap> {
  try {
    const image = await decoding;
    const layout = getPageLayout(image);
    return createPageBody(await image.readPixels(layout.scaledSize), layout);
  } catch {
    throw new AppError(code, 'Image could not be decoded');
  }
}

/** The pages of a fax that is being composed. They are kept in files, and loaded one at a time. */
export class FaxDraft {
  readonly state = createStore<DraftState>(() => ({ pages: [] }));
  private readonly id: string;
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly app: AppContext,
    readonly routerId: string,
  ) {
    this.id = app.platform.crypto.createUuid();
  }

  /** Opens a picker, and appends the chosen pages. The limits are checked before any conversion. */
  async addPages(source: PageSource): Promise<void> {
    const files = await this.pickFiles(source);
    try {
      files.forEach(file => assertFileSize(file.byteCount));
      const [firstFile] = files;
      await (source === 'pdf' && firstFile ? this.addPdf(firstFile) : this.addPictures(files));
    } finally {
      await Promise.allSettled(files.map(file => this.app.platform.filePicker.removeCopy(file)));
    }
  }

  removePage(page: DraftPage): void {
    this.state.setState(({ pages }) => ({ pages: pages.filter(other => other !== page) }));
  }

  /** For a photo taken from straight above, where the phone cannot tell which edge is the top. */
  async rotatePage(page: DraftPage): Promise<void> {
    const body = await this.app.platform.files.read(page.bodyPath);
    const rotatedPage = await this.runExclusively(() => this.storePage(rotateHalfTurn(body)));
    this.state.setState(({ pages }) => ({
      pages: pages.map(other => (other === page ? rotatedPage : other)),
    }));
  }

  /** Hands each page's body to `visitBody`, with a label such as `1/2`. */
  readPages(visitBody: (body: Bitmap, pageLabel: string) => void): Promise<void> {
    const { pages } = this.state.getState();
    return this.runWithProgress(pages, async (page, index) =>
      visitBody(await this.app.platform.files.read(page.bodyPath), `${index + 1}/${pages.length}`),
    );
  }

  /** Returns the path of a new file. No path is used twice, because views cache by URI. */
  async createFile(extension: string, content: Uint8Array): Promise<string> {
    const path = `${await this.getDirectory()}/${this.app.platform.crypto.createUuid()}.${extension}`;
    await writeFile(this.app.platform.files, path, content);
    return path;
  }

  /** Removes the draft's files, after a running conversion has ended. */
  removeFiles(): Promise<void> {
    return this.runExclusively(async () =>
      this.app.platform.files.remove(await this.getDirectory()),
    );
  }

  private countPages(): number {
    return this.state.getState().pages.length;
  }

  private async getDirectory(): Promise<string> {
    return `${await prepareDraftsDirectory(this.app, this.routerId)}/${this.id}`;
  }

  private pickFiles(source: PageSource): Promise<PickedFile[]> {
    const { filePicker } = this.app.platform;
    switch (source) {
      case 'camera':
        return filePicker.takePhoto();
      case 'pictures':
        return filePicker.pickPictures(MAX_PAGE_COUNT - this.countPages());
      case 'pdf':
        return filePicker.pickPdf();
    }
  }

  private addPictures(files: PickedFile[]): Promise<void> {
    const { imageDecoder } = this.app.platform;
    assertPageCount(this.countPages() + files.length);
    return this.appendPages(files, ({ uri }) =>
      convertImage(imageDecoder.decodePicture(uri), 'faxPictureDamaged'),
    );
  }

  private async addPdf({ uri }: PickedFile): Promise<void> {
    const { imageDecoder } = this.app.platform;
    const pageCount = await countPdfPages(this.app, uri);
    assertPageCount(this.countPages() + pageCount);
    await this.appendPages([...Array(pageCount).keys()], pageIndex =>
      convertImage(imageDecoder.renderPdfPage(uri, pageIndex), 'faxPdfDamaged'),
    );
  }

  private appendPages<T>(sources: T[], createBody: (source: T) => Promise<Bitmap>): Promise<void> {
    return this.runWithProgress(sources, async source => {
      const page = await this.storePage(await createBody(source));
      this.state.setState(({ pages }) => ({ pages: [...pages, page] }));
    });
  }

  private async storePage(body: Bitmap): Promise<DraftPage> {
    const bodyPath = await this.createFile('bin', body);
    const thumbnailPath = await this.createFile('bmp', createThumbnail(body));
    return { bodyPath, thumbnailUri: this.app.platform.files.getUri(thumbnailPath) };
  }

  private runWithProgress<T>(
    items: T[],
    processItem: (item: T, index: number) => Promise<void>,
  ): Promise<void> {
    return this.runExclusively(async () => {
      try {
        for (const [index, item] of items.entries()) {
          this.state.setState({ progress: { pageNumber: index + 1, pageCount: items.length } });
          await processItem(item, index);
        }
      } finally {
        this.state.setState({ progress: undefined });
      }
    });
  }
}
