import { AppError, hasErrorCode } from '../../../domain/errors';
import {
  GUEST_PROFILE_ID,
  STANDARD_PROFILE_ID,
  UNRESTRICTED_PROFILE_ID,
  type ProfileSummary,
} from '../../../domain/parental-control/profile';
import { toTimePlan } from '../../../domain/parental-control/time-plan';
import { GET_FILTER_PROFILES } from '../actions/parental-control.actions';
import type { RouterClient } from '../client/router-client';
import { findChild, findChildren, getText, parseXml } from '../client/xml';
import { findElements, getRowName, parseClosedElements } from './html';
import { fetchPage } from './web-pages';

const BUILT_IN_KINDS = new Map<string, ProfileSummary['kind']>([
  [STANDARD_PROFILE_ID, 'standard'],
  [GUEST_PROFILE_ID, 'guest'],
  [UNRESTRICTED_PROFILE_ID, 'unrestricted'],
]);

function createSummary(id: string, routerId: string, name: string): ProfileSummary {
  return { id, routerId, name, kind: BUILT_IN_KINDS.get(id) ?? 'personal' };
}

function parseProfileList(xml: string, routerId: string): ProfileSummary[] {
  return findChildren(parseXml(xml, 'FilterProfileList'), 'FilterProfile').map(profile => {
    const switchPoints = findChildren(findChild(profile, 'TimeTable'), 'TimeValue').map(value => ({
      minuteOfWeek: Number(getText(value, 'Time')),
      isAllowed: getText(value, 'Action') === '1',
    }));
    return {
      ...createSummary(getText(profile, 'FilterProfileID'), routerId, getText(profile, 'Name')),
      ...(switchPoints.length > 0 && { timePlan: toTimePlan(switchPoints) }),
    };
  });
}

export function parseProfileTable(html: string, routerId: string): ProfileSummary[] {
  const table = parseClosedElements(html, 'table').find(
    ({ attribs }) => attribs.id === 'uiProfileList',
  );
  if (!table) {
    throw new AppError('unexpectedReply', 'Page has no complete table uiProfileList');
  }
  return findElements(table, 'tr').flatMap(row => {
    const editButton = findElements(row, 'button').find(({ attribs }) => attribs.name === 'edit');
    const id = editButton?.attribs.value;
    return id ? createSummary(id, routerId, getRowName(row)) : [];
  });
}

/** Reads the list from the web UI. Fails with `featureUnavailable` on FRITZ!OS 8.40. */
export async function fetchProfileTable(client: RouterClient): Promise<ProfileSummary[]> {
  return parseProfileTable(await fetchPage(client, 'kidPro'), client.routerId);
}

export async function fetchProfileSummaries(client: RouterClient): Promise<ProfileSummary[]> {
  try {
    const { NewFilterProfileList } = await client.tr064.callAction(GET_FILTER_PROFILES, {});
    return parseProfileList(NewFilterProfileList, client.routerId);
  } catch (error) {
    if (hasErrorCode(error, 'featureUnavailable')) {
      return fetchProfileTable(client);
    }
    throw error;
  }
}
