import { Buffer } from 'buffer';
import { DomUtils, parseDocument } from 'htmlparser2';
import { z } from 'zod';
import { AppError, hasErrorCode, type ErrorCode } from '../../../domain/errors';
import type { Fax } from '../../../domain/fax/fax';
import { readJson, readText } from '../../http/reply';
import { parseJson } from '../../json';
import type { RouterClient } from '../client/router-client';
import { createFormRequest } from '../client/web-login';
import { fetchDownload } from './downloads.api';

const FAX_PAGE = '/fon_devices/fax_send.lua';
/** Base64, digits and session ids have no hyphen, so no value can contain it. */
const MULTIPART_BOUNDARY = 'boxline-fax-upload';
/** The router sends nothing until the whole upload has arrived, which is slow on mobile data. */
const UPLOAD_TIMEOUT_MS = 120_000;
/** Preparing, connecting and connected. */
const BUSY_STATUSES = [2, 3, 4];
const CONNECTED_STATUS = 4;
/** Ready and report. */
const FINISHED_STATUSES = [1, 5];

/** `reason` is a CAPI 2.0 disconnect reason: 0x33xx for T.30, and 0x3480 plus the Q.850 cause. */
const ERROR_CODE_BY_REASON: Record<number, ErrorCode> = {
  0x3311: 'faxNotAFaxMachine',
  0x3481: 'faxNumberInvalid',
  0x3491: 'faxRecipientBusy',
  0x3492: 'faxNoAnswer',
  0x3493: 'faxNoAnswer',
  0x3496: 'faxNumberInvalid',
  0x349c: 'faxNumberInvalid',
};

const statusSchema = z.object({
  status: z.number(),
  progress: z.number().default(0),
  reason: z.number().default(0),
});
const recipientCheckSchema = z.object({
  data: z.object({ btn_send: z.string(), needs2FA: z.boolean().optional() }),
});

type FaxParties = Pick<Fax, 'number' | 'ownNumber'>;

interface FaxLineStatus {
  isBusy: boolean;
  /** In percent, while the router is connected to the recipient. */
  progress: number | undefined;
  /** Once the line is idle: why the last fax failed. It stays until the next fax starts. */
  failure: AppError | undefined;
}

export async function fetchFaxDocument(client: RouterClient, path: string): Promise<Uint8Array> {
  const content = await fetchDownload(client, path).catch(error => {
    throw hasErrorCode(error, 'featureUnavailable')
      ? new AppError('faxMissing', 'Router has no file at the download path')
      : error;
  });
  const hasSignature = Buffer.from(content.subarray(0, 5)).includes('%PDF-');
  if (!hasSignature || !Buffer.from(content.subarray(-1024)).includes('%%EOF')) {
    throw new AppError('unexpectedReply', 'Download is not a complete PDF');
  }
  return content;
}

function parseSendingNumbers(html: string): string[] {
  const mode = /g_mode\s*=\s*"(\w*)"/.exec(html)?.[1];
  if (mode === undefined) {
    throw new AppError('unexpectedReply', 'Fax page has no g_mode');
  }
  if (mode !== 'fax_write' && mode !== 'fax_progress') {
    return [];
  }
  const lists = DomUtils.getElements({ name: 'src_num' }, parseDocument(html), true);
  return DomUtils.getElementsByTagName('option', lists).flatMap(
    option => option.attribs.value || [],
  );
}

/** Returns no number when the router lacks the fax function, or when it is not set up. */
export async function fetchSendingNumbers({ web }: RouterClient): Promise<string[]> {
  const reply = await web.send(sid => ({ kind: 'read', url: FAX_PAGE, params: { sid } }));
  // A router redirects from a page that its model does not offer.
  return [303, 404].includes(reply.status) ? [] : parseSendingNumbers(readText(reply));
}

export async function fetchFaxLineStatus({ web }: RouterClient): Promise<FaxLineStatus> {
  const reply = await web.send(sid => ({
    kind: 'read',
    url: FAX_PAGE,
    params: { sid, no_sidrenew: 1, myXhr: 1, query: 'refresh', useajax: 1 },
  }));
  const { status, progress, reason } = readJson(reply, statusSchema);
  const isSuccess = FINISHED_STATUSES.includes(status) && reason === 0;
  const isBusy = BUSY_STATUSES.includes(status);
  const failure = new AppError(
    ERROR_CODE_BY_REASON[reason] ?? 'faxTransmissionFailed',
    `Fax ended with status ${status} and reason ${reason}`,
    { reason: reason.toString(16).toUpperCase() },
  );
  return {
    isBusy,
    progress: status === CONNECTED_STATUS ? progress : undefined,
    failure: isBusy || isSuccess ? undefined : failure,
  };
}

/**
 * Has the router validate the recipient, and obtains the second factor where it demands one, as for
 * a foreign number. Older firmware has no such check, and answers with its HTML page.
 */
export async function authorizeRecipient(
  { web }: RouterClient,
  { number, ownNumber }: FaxParties,
): Promise<void> {
  const reply = await web.send(sid =>
    createFormRequest('read', FAX_PAGE, { sid, btn_send: '', dest_num: number, from1: ownNumber }),
  );
  const result = parseJson(readText(reply), recipientCheckSchema)?.data;
  if (result?.btn_send === 'valerror') {
    throw new AppError('faxNumberInvalid', 'Router rejected dest_num');
  }
  if (result?.needs2FA) {
    await web.obtainSecondFactor();
  }
}

function encodeMultipart(fields: Record<string, string>): string {
  const parts = Object.entries(fields).map(
    ([name, value]) =>
      `--${MULTIPART_BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`,
  );
  return `${parts.join('')}--${MULTIPART_BOUNDARY}--\r\n`;
}

/** The failure page gives its reason in parentheses. */
function parseUploadFailure(html: string): AppError {
  const paragraphs = DomUtils.getElementsByTagName('p', parseDocument(html));
  const reason = /\(([^()]+)\)[^()]*$/.exec(DomUtils.textContent(paragraphs))?.[1];
  return reason
    ? new AppError('routerRefused', 'Router refused the fax upload', { reason })
    : new AppError('outcomeUnknown', 'Reply neither confirms nor refuses the fax upload');
}

/** Resolves once the router has started to send. It dials as soon as it has the upload. */
export async function uploadFax(
  client: RouterClient,
  { number, ownNumber }: FaxParties,
  sff: Uint8Array,
): Promise<void> {
  const content = Buffer.from(sff).toString('base64');
  const reply = await client.web.send(sid => ({
    kind: 'write',
    method: 'POST',
    url: '/cgi-bin/firmwarecfg',
    headers: { 'Content-Type': `multipart/form-data; boundary=${MULTIPART_BOUNDARY}` },
    data: encodeMultipart({ sid, NumDest: number, NumSrc: ownNumber, FaxUploadFile: content }),
    timeout: UPLOAD_TIMEOUT_MS,
  }));
  const html = readText(reply);
  // The success page differs between versions, so without its marker the line decides.
  if (!html.includes('name="progress"') && !(await fetchFaxLineStatus(client)).isBusy) {
    throw parseUploadFailure(html);
  }
}
