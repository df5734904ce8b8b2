import { AppError } from '../../../domain/errors';
import { CREATE_URL_SID } from '../actions/downloads.actions';
import type { RouterClient } from '../client/router-client';

const DOWNLOAD_PAGE = '/download.lua';

/** Reads the `Path` of a call or a message. Returns an empty string when there is no file. */
export function parseDownloadPath(text: string): string {
  return /[/=]$/.test(text) ? '' : text;
}

/** Fetches the recording or fax at the `Path` of a list entry. The caller checks the file format. */
export async function fetchDownload({ tr064 }: RouterClient, path: string): Promise<Uint8Array> {
  const reply = await tr064.callAction(CREATE_URL_SID, {});
  const sid = /sid=(\w+)/.exec(reply['NewX_AVM-DE_UrlSID'])?.[1];
  if (!sid) {
    throw new AppError('unexpectedReply', 'NewX_AVM-DE_UrlSID has no sid parameter');
  }
  // Routers report the download page with its query; the vendor document shows a bare file path.
  return path.includes(DOWNLOAD_PAGE)
    ? tr064.fetchFile(path, { sid })
    : tr064.fetchFile(DOWNLOAD_PAGE, { path, sid });
}
