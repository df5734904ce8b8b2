import { getCallHistoryStore } from '../../src/data/store/call-history.store';
import { getFaxArchiveStore } from '../../src/data/store/fax-archive.store';
import type { Fax } from '../../src/domain/fax/fax';
import { listFaxes } from '../../src/domain/fax/fax-archive';
import { sendDraft } from '../../src/infrastructure/services/fax/fax-compose.service';
import { FaxDraft } from '../../src/infrastructure/services/fax/fax-draft';
import { getFaxJobsStore } from '../../src/infrastructure/services/fax/fax-outbox.service';
import { createLetterPdf } from '../fake-router/fax/letter-pdf';
import { OWN_NUMBERS } from '../fake-router/sample-household';
import { FAKE_PICTURE } from '../fakes/fake-fax-platform';
import type { TestApp } from './test-app';

type AppWithRouter = Pick<TestApp, 'app' | 'routerId'>;

export function createPdfFile(pageCount: number) {
  const pages = Array.from({ length: pageCount }, (_, index) => [`Page ${index + 1}`]);
  return { content: createLetterPdf({ title: 'Contract', pages }) };
}

export function listAppFaxes({ app, routerId }: AppWithRouter): Fax[] {
  return listFaxes(
    getFaxArchiveStore(app.storage, routerId).getState(),
    getCallHistoryStore(app.storage, routerId).getState().entries,
    getFaxJobsStore(app, routerId).getState(),
  );
}

/** Returns an addressed draft of one page. */
export async function composeFax({ app, platform, routerId }: TestApp, number = '03023125199') {
  const draft = new FaxDraft(app, routerId);
  platform.filePicker.selection = [FAKE_PICTURE];
  await draft.addPages('pictures');
  return { draft, number, ownNumber: OWN_NUMBERS.fax };
}

export async function queueFax(context: TestApp, number?: string): Promise<void> {
  await sendDraft(context.app, await composeFax(context, number));
}

export function isOutboxEmpty({ app, routerId }: AppWithRouter): boolean {
  return Object.keys(getFaxJobsStore(app, routerId).getState()).length === 0;
}
