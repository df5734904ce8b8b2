import { z, type ZodType } from 'zod';
import { hasErrorCode } from '../../../domain/errors';
import { parseMacAddress } from '../../../domain/network/mac-address';
import { toKbpsSamples, type TrafficByMac } from '../../../domain/network/traffic';
import type { RouterClient } from '../client/router-client';

const MONITOR_PATH = '/api/v0/monitor';

/** Where a router serves rates per device: `online` on FRITZ!OS 8.40, `macaddrs` on earlier 8.x. */
interface TrafficSource {
  dataset: 'online' | 'macaddrs';
  subsetId: string | number;
}

const onlineSubsetsSchema = z.array(
  z.object({ id: z.union([z.string(), z.number()]), sampleInterval: z.coerce.number() }),
);

const datasetsSchema = z.array(
  z.object({
    UID: z.string(),
    subsets: z.array(z.object({ UID: z.string(), sampleInterval: z.coerce.number() })).catch([]),
  }),
);

// In bytes/s, with the newest sample last.
const samplesSchema = z.array(z.coerce.number()).default([]).transform(toKbpsSamples);

const onlineSchema = z.object({
  devices: z.array(
    z.object({ UID: z.string(), downstream: samplesSchema, upstream: samplesSchema }),
  ),
});

const macaddrsSchema = z.array(
  z.object({ dataSourceName: z.string(), measurements: samplesSchema }),
);

/** Resolves to an empty list where the route does not exist. */
async function fetchIndex<T>({ web }: RouterClient, route: string, schema: ZodType<T[]>) {
  try {
    return await web.fetchRest(`${MONITOR_PATH}/${route}`, schema);
  } catch (error) {
    if (hasErrorCode(error, 'featureUnavailable')) {
      return [];
    }
    throw error;
  }
}

function findShortestInterval<T extends { sampleInterval: number }>(subsets: T[]): T | undefined {
  return [...subsets].sort((first, second) => first.sampleInterval - second.sampleInterval)[0];
}

/** Resolves to null for a firmware without rates per device. */
export async function detectTrafficSource(client: RouterClient): Promise<TrafficSource | null> {
  const onlineSubset = findShortestInterval(
    await fetchIndex(client, 'online/subsets', onlineSubsetsSchema),
  );
  if (onlineSubset) {
    return { dataset: 'online', subsetId: onlineSubset.id };
  }
  const datasets = await fetchIndex(client, 'datasets', datasetsSchema);
  const subset = findShortestInterval(
    datasets.find(({ UID }) => UID === 'macaddrs')?.subsets ?? [],
  );
  return subset ? { dataset: 'macaddrs', subsetId: subset.UID } : null;
}

function groupOnlineDevices({ devices }: z.output<typeof onlineSchema>): TrafficByMac {
  const traffic: TrafficByMac = {};
  for (const { UID, downstream, upstream } of devices) {
    const mac = UID.startsWith('mac') && parseMacAddress(UID.slice('mac'.length));
    if (mac) {
      traffic[mac] = { downKbps: downstream, upKbps: upstream };
    }
  }
  return traffic;
}

function groupDataSources(sources: z.output<typeof macaddrsSchema>): TrafficByMac {
  const traffic: TrafficByMac = {};
  for (const { dataSourceName, measurements } of sources) {
    const [, direction, digits = ''] = /^(rcv|snd)_.*([\da-f]{12})$/.exec(dataSourceName) ?? [];
    const mac = parseMacAddress(digits);
    if (mac) {
      const history = (traffic[mac] ??= { downKbps: [], upKbps: [] });
      history[direction === 'rcv' ? 'downKbps' : 'upKbps'] = measurements;
    }
  }
  return traffic;
}

export async function fetchDeviceTraffic(
  { web }: RouterClient,
  { dataset, subsetId }: TrafficSource,
): Promise<TrafficByMac> {
  const path = `${MONITOR_PATH}/${dataset}/${encodeURIComponent(subsetId)}`;
  return dataset === 'online'
    ? groupOnlineDevices(await web.fetchRest(path, onlineSchema))
    : groupDataSources(await web.fetchRest(path, macaddrsSchema));
}
