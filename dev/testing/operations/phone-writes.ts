import { AppError, type ErrorCode } from '../../../src/domain/errors';
import type { Fax } from '../../../src/domain/fax/fax';
import type { AppContext } from '../../../src/infrastructure/app-context';
import { blockNumber, unblockNumber } from '../../../src/infrastructure/queries/block-list.query';
import { callsQuery, clearCalls } from '../../../src/infrastructure/queries/calls.query';
import {
  cancelHomePhoneCall,
  placeHomePhoneCall,
} from '../../../src/infrastructure/queries/dial-helper.query';
import {
  diversionsQuery,
  setDiversionEnabled,
} from '../../../src/infrastructure/queries/diversions.query';
import { deleteContact, saveContact } from '../../../src/infrastructure/queries/phonebook.query';
import { regionQuery } from '../../../src/infrastructure/queries/region.query';
import {
  deleteVoicemail,
  setMachineEnabled,
  setVoicemailsHeard,
  voicemailQuery,
} from '../../../src/infrastructure/queries/voicemail.query';
import {
  enqueueFax,
  getFaxJobsStore,
} from '../../../src/infrastructure/services/fax/fax-outbox.service';
import { listAppFaxes } from '../fax-fixtures';
import {
  createContactValues,
  createUniqueText,
  loadContact,
  receiveVoicemail,
  storeOutgoingFax,
} from './inputs';
import { defineOperation, getNoInput, reloadQuery, type RouterOperation } from './operation';

/** The outbox reports through the status of the fax, which this turns into a result. */
async function sendFax(app: AppContext, routerId: string, fax: Fax): Promise<void> {
  await enqueueFax(app, fax);
  await new Promise<void>(resolve =>
    getFaxJobsStore(app, routerId).subscribe(jobs => fax.id in jobs || resolve()),
  );
  const { status, failure } = listAppFaxes({ app, routerId }).find(({ id }) => id === fax.id)!;
  if (status !== 'sent') {
    const code = status === 'unknown' ? 'outcomeUnknown' : (failure?.code as ErrorCode);
    throw new AppError(code, `Fax has status ${status}`);
  }
}

export const PHONE_WRITES: RouterOperation[] = [
  defineOperation('clear the call list', clearCalls, async context => {
    context.router.calls.loadSamples(3);
    await reloadQuery(context, callsQuery);
  }),

  defineOperation('add a contact', saveContact, async context => ({
    phonebook: (await loadContact(context)).phonebook,
    values: createContactValues(),
  })),
  defineOperation('edit a contact', saveContact, async context => {
    const { phonebook, contact } = await loadContact(context);
    return { phonebook, original: contact, values: createContactValues() };
  }),
  defineOperation('delete a contact', deleteContact, loadContact),
  defineOperation('block a number', blockNumber, async context => {
    await reloadQuery(context, regionQuery);
    return { number: createUniqueText('0699000') };
  }),
  defineOperation('unblock a number', unblockNumber, async ({ app, routerId }) => {
    const number = createUniqueText('0699000');
    await blockNumber(app, routerId, { number });
    return number;
  }),

  defineOperation('switch a diversion', setDiversionEnabled, async context => {
    const [diversion] = await reloadQuery(context, diversionsQuery);
    return { diversion: diversion!, enabled: !diversion!.enabled };
  }),
  defineOperation('dial on a home phone', placeHomePhoneCall, ({ router }) => ({
    phoneId: router.dialing.selectedPortName,
    number: '03023125104',
  })),
  defineOperation('cancel dialling', cancelHomePhoneCall, getNoInput),

  defineOperation('switch an answering machine', setMachineEnabled, async context => {
    const { machines } = await reloadQuery(context, voicemailQuery);
    return { index: 0, enabled: !machines[0]!.enabled };
  }),
  defineOperation('mark a voicemail as heard', setVoicemailsHeard, async context => ({
    messages: [await receiveVoicemail(context)],
    heard: true,
  })),
  defineOperation('delete a voicemail', deleteVoicemail, receiveVoicemail),

  defineOperation('send a fax', sendFax, storeOutgoingFax, { timeoutSec: 120 }),
];
