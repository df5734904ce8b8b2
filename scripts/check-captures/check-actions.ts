import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { SoapAction } from '../../src/data/router/client/soap';
import { findChild, findChildren, getText, parseXml } from '../../src/data/router/client/xml';
import { loadModules } from '../load-modules';

interface Signature {
  inputs: string[];
  outputs: string[];
}

function readScpdFileNames(files: string[]): Map<string, string> {
  const descriptions = files
    .filter(file => file.includes('tr64desc_'))
    .map(file => readFileSync(file, 'utf8'));
  const services = descriptions.join('').matchAll(/:service:([\w-]+):\d.*?<SCPDURL>\/([^<]+)/gs);
  return new Map([...services].map(([, service = '', fileName = '']) => [service, fileName]));
}

function readSignatures(scpdFile: string, actionName: string): Signature[] {
  const actions = findChildren(
    findChild(parseXml(readFileSync(scpdFile, 'utf8'), 'scpd'), 'actionList'),
    'action',
  );
  return actions
    .filter(action => getText(action, 'name') === actionName)
    .map(action => {
      const args = findChildren(findChild(action, 'argumentList'), 'argument');
      const listNames = (direction: string) =>
        args
          .filter(arg => getText(arg, 'direction') === direction)
          .map(arg => getText(arg, 'name'));
      return { inputs: listNames('in'), outputs: listNames('out') };
    });
}

function matchesSignature(
  { inputs = [], outputs = [] }: SoapAction,
  signature: Signature,
): boolean {
  return (
    inputs.toSorted().join() === signature.inputs.toSorted().join() &&
    outputs.every(name => signature.outputs.includes(name))
  );
}

/** Compares each declared action with the recorded SCPD files. `isValid` is undefined if none lists it. */
export async function checkActions(
  files: string[],
): Promise<{ name: string; isValid: boolean | undefined }[]> {
  const modules = await loadModules<Record<string, SoapAction>>(
    'src/data/router/actions',
    '.actions.ts',
  );
  const actions = [...modules.values()]
    .flatMap(module => Object.values(module))
    .filter(action => action.service);
  const scpdFileNames = readScpdFileNames(files);
  return actions.map(action => {
    const scpdFiles = files.filter(
      file => path.basename(file) === scpdFileNames.get(action.service),
    );
    const signatures = scpdFiles.flatMap(file => readSignatures(file, action.name));
    return {
      name: `${action.service}#${action.name}`,
      isValid:
        signatures.length > 0
          ? signatures.some(signature => matchesSignature(action, signature))
          : undefined,
    };
  });
}
