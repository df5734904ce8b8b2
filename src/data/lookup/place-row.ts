import type { CallerPosition } from '../../domain/phonebook/caller-lookup';
import type { Language } from '../../domain/settings';

export interface Place {
  names: Record<Language, string>;
  position: CallerPosition;
}

/** Encodes a place as one string, which takes far less bytecode than an object. Defaults are empty. */
export function formatPlaceRow({
  names: { de, en },
  position: { lat, lon, precision },
}: Place): string {
  return [
    de,
    en === de ? '' : en,
    lat.toFixed(2),
    lon.toFixed(2),
    precision === 'city' ? '' : precision,
  ].join('|');
}

export function parsePlaceRow(row: string): Place {
  const [de = '', en, lat, lon, precision] = row.split('|');
  return {
    names: { de, en: en || de },
    position: {
      lat: Number(lat),
      lon: Number(lon),
      precision: (precision || 'city') as CallerPosition['precision'],
    },
  };
}
