import { parsePhoneNumber } from '../../domain/phone-number';
import type { CallerLookup } from '../../domain/phonebook/caller-lookup';
import { listPrefixes } from '../../domain/phonebook/number-index';
import type { Language } from '../../domain/settings';
import { loadNumberTables } from './bundled-data';
import { parsePlaceRow } from './place-row';

function findByLongestPrefix(table: Record<string, string>, number: string): string | undefined {
  return listPrefixes(number)
    .map(prefix => table[prefix])
    .find(Boolean);
}

/** Looks numbers up in the bundled tables, so that no number leaves the phone. */
export function createOfflineLookup(language: Language): CallerLookup {
  return {
    lookUpNumber(number) {
      const { areas, countries, networks } = loadNumberTables();
      const areaRow = findByLongestPrefix(areas, number);
      const countryRow = countries[parsePhoneNumber(number, {})?.country ?? ''];
      const area = areaRow ? parsePlaceRow(areaRow) : undefined;
      const country = countryRow ? parsePlaceRow(countryRow) : undefined;
      return {
        city: area?.names[language],
        country: country?.names[language],
        position: (area ?? country)?.position,
        network: findByLongestPrefix(networks, number),
      };
    },
  };
}
