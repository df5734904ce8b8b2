import { ignoreRefusal } from '../../../domain/errors';
import type { Region } from '../../../domain/routers/region';
import { GET_AREA_CODE, GET_COUNTRY_CODE, GET_TIME_INFO } from '../actions/device.actions';
import type { RouterClient } from '../client/router-client';

function parseUtcOffsetMinutes(isoDateTime: string): number | undefined {
  const [, sign, hours, minutes] = /T.*([+-])(\d\d):(\d\d)$/.exec(isoDateTime) ?? [];
  return sign ? (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) : undefined;
}

/** The result has no key for a setting that the router refuses to tell. */
export async function fetchRegion({ tr064 }: RouterClient): Promise<Region> {
  // In sequence on one socket: each further socket would cost a handshake and a digest challenge.
  const country = await ignoreRefusal(tr064.callAction(GET_COUNTRY_CODE, {}));
  const area = await ignoreRefusal(tr064.callAction(GET_AREA_CODE, {}));
  const time = await ignoreRefusal(tr064.callAction(GET_TIME_INFO, {}));
  return {
    ...(country && { countryCode: country['NewX_AVM-DE_LKZ'] || undefined }),
    ...(area && {
      areaCode: area['NewX_AVM-DE_OKZ']
        ? area['NewX_AVM-DE_OKZPrefix'] + area['NewX_AVM-DE_OKZ']
        : undefined,
    }),
    ...(time && { utcOffsetMinutes: parseUtcOffsetMinutes(time.NewCurrentLocalTime) }),
  };
}
