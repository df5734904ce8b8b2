import { z } from 'zod';
import { AppError, hasFaultCode } from '../../../domain/errors';
import { toKbpsSamples, type TrafficHistory } from '../../../domain/network/traffic';
import { readText } from '../../http/reply';
import { parseJson } from '../../json';
import { GET_ONLINE_MONITOR } from '../actions/internet.actions';
import type { RouterClient } from '../client/router-client';

// Both interfaces report bytes/s despite `bps` in their field names, with the newest sample first.

const WEB_DOWNLOAD_KEY = /^ds_(bps_curr|current_bps)$/;
// One series for each priority class.
const WEB_UPLOAD_KEY = /^(us_[a-z]+_bps_curr|prio_[a-z]+_bps)$/;

// Fields that are no series become empty ones.
const webGroupsSchema = z.array(z.record(z.string(), z.array(z.number()).catch([])));

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** A router has one sync group for each kind of line, and the unused ones report zeros. */
function selectBusiestGroup(groups: TrafficHistory[]): TrafficHistory {
  const sumTraffic = ({ downKbps, upKbps }: TrafficHistory) => sumValues([...downKbps, ...upKbps]);
  const [busiestGroup] = groups
    .filter(group => group.downKbps.length > 0)
    .sort((first, second) => sumTraffic(second) - sumTraffic(first));
  if (!busiestGroup) {
    throw new AppError('unexpectedReply', 'Online monitor has no sync group with samples');
  }
  return busiestGroup;
}

export function parseSampleList(text: string): number[] {
  return toKbpsSamples((text.match(/-?\d+/g) ?? []).map(Number).reverse());
}

function sumSeries(group: Record<string, number[]>, keyPattern: RegExp): number[] {
  const series = Object.entries(group)
    .filter(([key]) => keyPattern.test(key))
    .map(([, samples]) => samples);
  const sums = series[0]?.map((_, index) => sumValues(series.map(samples => samples[index] ?? 0)));
  return toKbpsSamples(sums?.reverse() ?? []);
}

export function parseWebMonitor(json: string): TrafficHistory {
  return selectBusiestGroup(
    (parseJson(json, webGroupsSchema) ?? []).map(group => ({
      downKbps: sumSeries(group, WEB_DOWNLOAD_KEY),
      upKbps: sumSeries(group, WEB_UPLOAD_KEY),
    })),
  );
}

async function fetchWebMonitor({ web }: RouterClient): Promise<TrafficHistory> {
  const reply = await web.send(
    sid => ({
      kind: 'read',
      url: '/internet/inetstat_monitor.lua',
      params: { sid, useajax: 1, xhr: 1, action: 'get_graphic' },
    }),
    // Old firmware redirects an expired session to the login page.
    ({ status }) => status === 303,
  );
  return parseWebMonitor(readText(reply));
}

async function fetchOnlineMonitor({ tr064 }: RouterClient): Promise<TrafficHistory> {
  const groups: TrafficHistory[] = [];
  let groupCount = 1;
  while (groups.length < groupCount) {
    const reply = await tr064.callAction(GET_ONLINE_MONITOR, { NewSyncGroupIndex: groups.length });
    groupCount = Number(reply.NewTotalNumberSyncGroups);
    groups.push({
      downKbps: parseSampleList(reply.Newds_current_bps),
      upKbps: parseSampleList(reply.Newus_current_bps),
    });
  }
  return selectBusiestGroup(groups);
}

/** Returns the rates of the whole line, from the web UI where the firmware lacks the action. */
export async function fetchTotalTraffic(client: RouterClient): Promise<TrafficHistory> {
  try {
    return await fetchOnlineMonitor(client);
  } catch (error) {
    if (hasFaultCode(error, 401)) {
      return fetchWebMonitor(client);
    }
    throw error;
  }
}
