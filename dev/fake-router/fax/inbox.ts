import { lightFormat } from 'date-fns/lightFormat';
import type { FakeCallList } from '../call-list';
import type { RouterCore } from '../core/router-core';
import type { FakeDownloads } from '../downloads';
import type { FakeCall } from '../sample-calls';
import { KNOWN_PARTIES, OWN_NUMBERS } from '../sample-household';
import { createLetterPdf, type Letter } from './letter-pdf';

const FAX_CALL = { port: 5, device: 'Fax', ownNumber: OWN_NUMBERS.fax, durationMinutes: 1 };

const TREATMENT_PLAN: Letter = {
  title: 'Treatment and cost plan',
  pages: [
    [
      'Dear Ms Weber,',
      '',
      'As discussed, here is the plan for your health insurer.',
      'Please sign the second page and fax it back to us.',
      '',
      'Kind regards',
      'Your dental practice',
    ],
    ['Examination and X-ray: EUR 86.40', 'Ceramic crown: EUR 612.00', '', 'Date and signature:'],
  ],
};

const REPAIR_ESTIMATE: Letter = {
  title: 'Repair estimate',
  pages: [
    [
      'Front brake discs and pads: EUR 248.00',
      'Labour, 1.5 hours: EUR 142.50',
      '',
      'The car can be collected on Friday from 3 pm.',
    ],
  ],
};

export function installInbox(core: RouterCore, calls: FakeCallList, downloads: FakeDownloads) {
  function attachFax(call: FakeCall, sender: Partial<FakeCall>, letter: Letter): FakeCall {
    const fileName = `${lightFormat(call.date, 'dd.MM.yy_HH.mm')}_Telefax.${call.id}.pdf`;
    const filePath = `/var/media/ftp/FRITZ/faxbox/${fileName}`;
    downloads.set(filePath, () => createLetterPdf(letter));
    const path = `/download.lua?path=${filePath}`;
    return Object.assign(call, FAX_CALL, { type: 'incoming', path }, sender);
  }

  /** Adds a fax of two pages to the call list, and returns its call. */
  function receiveFax(sender: Partial<FakeCall> = KNOWN_PARTIES.dentist): FakeCall {
    return attachFax(calls.add(sender), sender, TREATMENT_PLAN);
  }

  // The sample faxes replace sample calls, so that the ids stay in the order of the dates.
  const answeredCalls = calls.entries.filter(call => call.type === 'incoming');
  const [recentCall, olderCall] = [answeredCalls[7], answeredCalls[19]];
  if (recentCall && olderCall) {
    attachFax(recentCall, KNOWN_PARTIES.dentist, TREATMENT_PLAN);
    attachFax(olderCall, KNOWN_PARTIES.garage, REPAIR_ESTIMATE);
  }
  core.triggers.set('Add a fax', () => receiveFax());
  return receiveFax;
}
