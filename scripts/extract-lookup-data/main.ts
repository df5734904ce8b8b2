import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { readCities } from './geonames';
import { extractMapLayers } from './map-layers';
import { extractNumberTables } from './number-tables';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/data/lookup');

function writeData(fileName: string, data: object): void {
  const json = `${JSON.stringify(data)}\n`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), json);
  console.log(`${fileName}: ${Math.round(Buffer.byteLength(json) / 1000)} kB`);
}

const cities = readCities();
writeData('number-tables.generated.json', extractNumberTables(cities));
writeData('map-layers.generated.json', extractMapLayers(cities));
