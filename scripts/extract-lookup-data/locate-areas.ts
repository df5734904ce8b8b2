import type { CallerPosition } from '../../src/domain/phonebook/caller-lookup';
import { listPrefixes } from '../../src/domain/phonebook/number-index';
import { foldText } from '../../src/domain/search';
import { getDistanceKm, getMedianPosition, type City, type Coordinates } from './geonames';

const MAX_NEIGHBOR_DISTANCE_KM = 60;
const MIN_NEIGHBOR_COUNT = 3;
// Shorter codes belong to large cities, whose neighbouring codes can lie far away.
const RURAL_CODE_LENGTH = 4;

interface Area {
  /** The area code without the trunk prefix. */
  code: string;
  names: { de: string; en: string };
}

function splitName(name: string): string[] {
  return foldText(name)
    .replace(/\bst\./g, 'sankt')
    .replace(/^(bad|sankt|gross|klein|markt|neu|alt)[ -]/, '$1')
    .split(/[^a-z]+/)
    .filter(Boolean);
}

/** The sources spell additions differently: `Alsdorf Rheinland`, `Halle (Saale)`. */
function matchCities({ names }: Area, cities: (City & { words: string[] })[]) {
  const spellings = Object.values(names).map(splitName);
  const stemMatches = cities.filter(city => spellings.some(words => words[0] === city.words[0]));
  const exactMatches = stemMatches.filter(city =>
    spellings.some(words => words.join() === city.words.join()),
  );
  return { exactMatches, stemMatches };
}

/** Returns each area's position. The median of neighbouring area codes tells namesakes apart. */
export function locateAreas(
  areas: Area[],
  cities: City[],
): (Area & { position: CallerPosition })[] {
  const splitCities = cities.map(city => ({ ...city, words: splitName(city.name) }));
  const matchedAreas = areas.map(area => ({ ...area, ...matchCities(area, splitCities) }));
  const unambiguousAreas = matchedAreas.filter(area => area.exactMatches.length === 1);

  function getNeighborMedian(code: string): Coordinates {
    const neighbors = [...listPrefixes(code.slice(0, -1)), '']
      .map(prefix => unambiguousAreas.filter(area => area.code.startsWith(prefix)))
      .find(group => group.length >= MIN_NEIGHBOR_COUNT)!;
    return getMedianPosition(neighbors.flatMap(area => area.exactMatches))!;
  }

  return matchedAreas.map(({ code, names, exactMatches, stemMatches }) => {
    const median = getNeighborMedian(code);
    const maxDistanceKm = code.length < RURAL_CODE_LENGTH ? Infinity : MAX_NEIGHBOR_DISTANCE_KM;
    const findNearest = (candidates: City[]) =>
      candidates
        .filter(candidate => getDistanceKm(candidate, median) <= maxDistanceKm)
        .sort((first, second) => getDistanceKm(first, median) - getDistanceKm(second, median))[0];
    const city = findNearest(exactMatches) ?? findNearest(stemMatches);
    const { lat, lon } = city ?? median;
    return { code, names, position: { lat, lon, precision: city ? 'city' : 'area' } };
  });
}
