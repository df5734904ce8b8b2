import { createFaxPdf } from '../../../data/fax/fax-pdf';
import { encodeSffDocument, encodeSffPage } from '../../../data/fax/sff';
import { writeFile } from '../../../data/storage/files';
import { ignoreFailure } from '../../../domain/errors';
import { getFaxDirectory, getFaxPdfPath, getFaxSffPath, type Fax } from '../../../domain/fax/fax';
import { addPageHeader, createPageHeader } from '../../../domain/fax/page-header';
import type { Bitmap } from '../../../domain/fax/page-layout';
import { toRouterDateTime } from '../../../domain/routers/router-time';
import type { AppContext } from '../../app-context';
import { regionQuery } from '../../queries/region.query';
import type { FaxDraft } from './fax-draft';
import { enqueueFax } from './fax-outbox.service';

interface AddressedDraft extends Pick<Fax, 'number' | 'ownNumber'> {
  draft: FaxDraft;
}

const submissions = new WeakMap<FaxDraft, Promise<void>>();

/** The preview, the sent copy and the upload all get their pages from here, so they cannot differ. */
async function renderDraft(
  app: AppContext,
  { draft, ...parties }: AddressedDraft,
  onPage?: (page: Bitmap) => void,
) {
  const region = regionQuery.getData(app, draft.routerId) ?? {};
  const date = toRouterDateTime(Date.now(), region.utcOffsetMinutes);
  const header = createPageHeader({ ...parties, date }, region);
  const pdf = createFaxPdf();
  await draft.readPages((body, pageLabel) => {
    const page = addPageHeader(body, header, pageLabel);
    pdf.addPage(page);
    onPage?.(page);
  });
  return { date, pdf: pdf.serialize() };
}

/** Returns the URI of a PDF with the pages as they will be sent. */
export async function createDraftPreview(app: AppContext, input: AddressedDraft): Promise<string> {
  const { pdf } = await renderDraft(app, input);
  return app.platform.files.getUri(await input.draft.createFile('pdf', pdf));
}

async function storeAndEnqueue(app: AppContext, input: AddressedDraft): Promise<void> {
  const { draft, ...parties } = input;
  const sffPages: Uint8Array[] = [];
  const { date, pdf } = await renderDraft(app, input, page => sffPages.push(encodeSffPage(page)));
  const fax: Fax = {
    ...parties,
    id: app.platform.crypto.createUuid(),
    routerId: draft.routerId,
    direction: 'out',
    pages: sffPages.length,
    status: 'queued',
    date,
    isRead: true,
  };
  try {
    await writeFile(app.platform.files, getFaxPdfPath(fax), pdf);
    await writeFile(app.platform.files, getFaxSffPath(fax), encodeSffDocument(sffPages));
    await enqueueFax(app, fax);
  } catch (error) {
    await ignoreFailure(app.platform.files.remove(getFaxDirectory(fax)));
    throw error;
  }
}

/** Stores the draft as a fax, and queues it. A double tap still yields one fax. */
export async function sendDraft(app: AppContext, input: AddressedDraft): Promise<void> {
  const submission = submissions.get(input.draft) ?? storeAndEnqueue(app, input);
  submissions.set(input.draft, submission);
  try {
    await submission;
  } catch (error) {
    submissions.delete(input.draft);
    throw error;
  }
}
