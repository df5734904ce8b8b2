import type { CallEntry, CallType } from '../../../domain/calls/call';
import { AppError, hasFaultCode } from '../../../domain/errors';
import { GET_CALL_LIST } from '../actions/calls.actions';
import type { RouterClient } from '../client/router-client';
import { findChild, findChildren, getFields, parseXml, type XmlElement } from '../client/xml';
import { parseDownloadPath } from './downloads.api';
import { parseListDate, parseListDuration } from './list-values';
import { createVoicemailId } from './voicemail-id';

const CALL_TYPE_BY_CODE: Record<string, CallType> = {
  1: 'incoming',
  2: 'missed',
  3: 'outgoing',
  9: 'active',
  10: 'blocked',
  11: 'active',
};
const OUTGOING_CODES = ['3', '11'];

export function getDeviceKind(port: number): CallEntry['deviceKind'] {
  if (port === 5) {
    return 'fax';
  }
  return port === 6 || (port >= 40 && port <= 49) ? 'answeringMachine' : 'phone';
}

/** Returns undefined for an entry with an unknown type or date, so that it cannot break the list. */
function parseCall(element: XmlElement, routerId: string): CallEntry | undefined {
  const fields = getFields(element);
  const { Id = '', Type = '', Caller = '', Called = '' } = fields;
  const type = CALL_TYPE_BY_CODE[Type];
  const date = parseListDate(fields.Date ?? '');
  if (!type || !date) {
    return undefined;
  }
  const isOutgoing = OUTGOING_CODES.includes(Type);
  const number = isOutgoing ? Called : Caller;
  const ownNumber = isOutgoing ? fields.CallerNumber || Caller : fields.CalledNumber || Called;
  const deviceKind = getDeviceKind(Number(fields.Port));
  const id = `${Id}_${date}_${number}`;
  const downloadPath = parseDownloadPath(fields.Path ?? '');
  return {
    id,
    routerId,
    // The router lists a call that the answering machine took as answered.
    type: type === 'incoming' && deviceKind === 'answeringMachine' ? 'missed' : type,
    number,
    ...(fields.Name && { name: fields.Name }),
    ownNumber: ownNumber.replace(/^\w+:\s*/, ''),
    device: fields.Device ?? '',
    deviceKind,
    date,
    durationSec: parseListDuration(fields.Duration ?? ''),
    ...(downloadPath && { downloadPath }),
    ...(downloadPath && deviceKind === 'fax' && { faxId: id }),
    ...(downloadPath &&
      deviceKind === 'answeringMachine' && {
        voicemailId: createVoicemailId(downloadPath, date, number),
      }),
  };
}

/** Firmware before 2012 has no ids, so two calls from one number in one minute need a suffix. */
function makeIdsUnique(newestFirst: CallEntry[]): CallEntry[] {
  const countById = new Map<string, number>();
  return [...newestFirst]
    .reverse()
    .map(call => {
      const earlierCount = countById.get(call.id) ?? 0;
      countById.set(call.id, earlierCount + 1);
      return earlierCount === 0 ? call : { ...call, id: `${call.id}_${earlierCount}` };
    })
    .reverse();
}

export function parseCallList(xml: string, routerId: string): CallEntry[] {
  const root = parseXml(xml, 'root');
  if (!findChild(root, 'timestamp') && !findChild(root, 'Call')) {
    throw new AppError('unexpectedReply', 'Document is not a call list');
  }
  return makeIdsUnique(
    findChildren(root, 'Call').flatMap(element => parseCall(element, routerId) ?? []),
  );
}

/** The URL holds a session id, and serves any number of `fetchCallList` calls right after. */
export async function fetchCallListUrl({ tr064 }: RouterClient): Promise<string> {
  const { NewCallListURL } = await tr064.callAction(GET_CALL_LIST, {}).catch(error => {
    throw hasFaultCode(error, 820)
      ? new AppError('featureUnavailable', 'Router has no call list')
      : error;
  });
  if (!NewCallListURL) {
    throw new AppError('callListDisabled', 'NewCallListURL is empty');
  }
  return NewCallListURL;
}

/** Returns calls newest first: all of them, or at most `maxCount`. */
export async function fetchCallList(
  client: RouterClient,
  url: string,
  maxCount?: number,
): Promise<CallEntry[]> {
  const xml = await client.tr064.fetchDocument(url, maxCount ? { max: maxCount } : undefined);
  return parseCallList(xml, client.routerId);
}

export async function clearCallList({ web }: RouterClient): Promise<void> {
  await web.postData('write', {
    callstab: 'all',
    clear: '',
    oldpage: '/fon_num/foncalls_list.lua',
  });
}
