import { z } from 'zod';
import { AppError, hasErrorCode } from '../../../domain/errors';
import type { FormFields } from '../../http/http-request';
import { parseJson } from '../../json';
import type { RouterClient } from '../client/router-client';

// The router needs about 10 s to render the device table for 90 devices.
const DEVICE_PAGE_TIMEOUT_MS = 40_000;

const pageIdSchema = z.object({ pid: z.string() });

/** False for the login page: each HTML page of parental control has a profile id or a time rule. */
function isPageText(text: string): boolean {
  return /^\s*{|filtprof|name="time"/.test(text);
}

function getTimeoutMs({ page, oldpage }: FormFields): number | undefined {
  const listsDevices = /kidLis|netDev|kids_userlist/.test(String(page ?? oldpage));
  return listsDevices ? DEVICE_PAGE_TIMEOUT_MS : undefined;
}

/** Reads a page of `data.lua`. A firmware that lacks it answers with its overview page. */
export async function fetchPage(
  { web }: RouterClient,
  page: string,
  fields: FormFields = {},
): Promise<string> {
  const text = await web.postData('read', { page, ...fields }, isPageText, getTimeoutMs({ page }));
  const pageId = parseJson(text, pageIdSchema)?.pid;
  if (pageId === 'overview') {
    throw new AppError('featureUnavailable', `Web UI has no page ${page}`);
  }
  return text;
}

/** The router also answers a rejected write with status 200, so the caller must read back. */
export async function submitPage({ web }: RouterClient, fields: FormFields): Promise<void> {
  await web.postData('write', fields, isPageText, getTimeoutMs(fields));
}

/** Resolves to null where the firmware lacks the page, which is a state and not a failure. */
export async function ignoreMissingPage<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'featureUnavailable')) {
      return null;
    }
    throw error;
  }
}
