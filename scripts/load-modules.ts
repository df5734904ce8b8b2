import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Imports each file of `directory` whose name ends in `suffix`. Keys are the names without it. */
export async function loadModules<Module>(
  directory: string,
  suffix: string,
): Promise<Map<string, Module>> {
  const modules = new Map<string, Module>();
  for (const fileName of readdirSync(directory).filter(name => name.endsWith(suffix))) {
    const module = (await import(pathToFileURL(path.resolve(directory, fileName)).href)) as Module;
    modules.set(path.basename(fileName, suffix), module);
  }
  return modules;
}
