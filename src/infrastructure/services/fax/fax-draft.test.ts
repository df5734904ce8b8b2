import { FAKE_PICTURE, type FakeFile } from '../../../../dev/fakes/fake-fax-platform';
import { isBlackAt } from '../../../../dev/testing/fax-bitmaps';
import { createPdfFile } from '../../../../dev/testing/fax-fixtures';
import { launchApp, startTestApp } from '../../../../dev/testing/test-app';
import { FaxDraft, type PageSource } from './fax-draft';

const DAMAGED_FILE = { content: Buffer.from('damaged') };
const ENCRYPTED_PDF = { content: Buffer.from('%PDF-1.4 trailer << /Encrypt 9 0 R >> %%EOF') };

async function startDraft(selection: FakeFile[]) {
  const context = await startTestApp();
  context.platform.filePicker.selection = selection;
  return { ...context, draft: new FaxDraft(context.app, context.routerId) };
}

test('adds one page for each page of a PDF', async () => {
  const { draft } = await startDraft([createPdfFile(2)]);

  await draft.addPages('pdf');

  expect(draft.state.getState().pages).toHaveLength(2);
});

test('adds nothing when the picker is cancelled', async () => {
  const { draft } = await startDraft([]);

  await draft.addPages('pdf');

  expect(draft.state.getState().pages).toEqual([]);
});

test('decodes a page only after the previous one is stored, and shows its number', async () => {
  const { draft, platform } = await startDraft([createPdfFile(2)]);
  const image = await platform.imageDecoder.renderPdfPage('', 0);
  const states: unknown[] = [];
  jest.spyOn(platform.imageDecoder, 'renderPdfPage').mockImplementation(() => {
    const { pages, progress } = draft.state.getState();
    states.push({ storedCount: pages.length, ...progress });
    return Promise.resolve(image);
  });

  await draft.addPages('pdf');

  expect(states).toEqual([
    { storedCount: 0, pageNumber: 1, pageCount: 2 },
    { storedCount: 1, pageNumber: 2, pageCount: 2 },
  ]);
});

test.each<[string, PageSource, FakeFile[], string]>([
  ['a PDF of 11 pages', 'pdf', [createPdfFile(11)], 'faxTooManyPages'],
  ['11 pictures', 'pictures', Array<FakeFile>(11).fill(FAKE_PICTURE), 'faxTooManyPages'],
  ['a file over 50 MB', 'camera', [{ ...FAKE_PICTURE, byteCount: 52_428_801 }], 'faxFileTooLarge'],
  ['an encrypted PDF', 'pdf', [ENCRYPTED_PDF], 'faxPdfEncrypted'],
  ['a damaged PDF', 'pdf', [DAMAGED_FILE], 'faxPdfDamaged'],
  ['a PDF without pages', 'pdf', [createPdfFile(0)], 'faxPdfDamaged'],
  ['a damaged picture', 'pictures', [DAMAGED_FILE], 'faxPictureDamaged'],
])('refuses %s, and leaves no file', async (_name, source, selection, expectedCode) => {
  const { draft, platform } = await startDraft(selection);

  await expect(draft.addPages(source)).rejects.toMatchObject({ code: expectedCode });
  expect(platform.files.contents.size).toBe(0);
});

test('counts earlier pages towards the limit, and keeps them', async () => {
  const { draft, platform } = await startDraft([FAKE_PICTURE]);
  await draft.addPages('camera');
  platform.filePicker.selection = [createPdfFile(10)];

  await expect(draft.addPages('pdf')).rejects.toMatchObject({ details: { pageCount: 11 } });
  expect(draft.state.getState().pages).toHaveLength(1);
});

test('reports full storage', async () => {
  const { draft, platform } = await startDraft([FAKE_PICTURE]);
  draft.state.subscribe(() => (platform.files.writeFailure = new Error('ENOSPC')));

  await expect(draft.addPages('camera')).rejects.toMatchObject({ code: 'storageFailed' });
});

test('rotating a page moves its top bar to the bottom', async () => {
  const { draft, platform } = await startDraft([FAKE_PICTURE]);
  await draft.addPages('camera');

  await draft.rotatePage(draft.state.getState().pages[0]!);

  const body = await platform.files.read(draft.state.getState().pages[0]!.bodyPath);
  expect([isBlackAt(body, 864, 233), isBlackAt(body, 864, 1990)]).toEqual([false, true]);
});

test('discarding removes every file', async () => {
  const { draft, platform } = await startDraft([FAKE_PICTURE]);
  await draft.addPages('camera');

  await draft.removeFiles();

  expect(platform.files.contents.size).toBe(0);
});

test('the first draft of a launch removes the files of an abandoned one', async () => {
  const { draft, phone, routerId } = await startDraft([FAKE_PICTURE]);
  await draft.addPages('camera');
  const { app } = await launchApp(phone);

  await new FaxDraft(app, routerId).createFile('pdf', new Uint8Array());

  expect(phone.files.contents.size).toBe(1);
});
