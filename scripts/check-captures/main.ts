import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { loadModules } from '../load-modules';
import { runScript } from '../run-script';
import type { CaptureCheck } from './capture-check';
import { checkActions } from './check-actions';

function runCheck(
  { checkCapture }: CaptureCheck,
  directory: string,
  relativePath: string,
): boolean {
  try {
    checkCapture(readFileSync(path.join(directory, relativePath), 'utf8'), relativePath);
    return true;
  } catch (error) {
    console.error(`${relativePath}: ${(error as Error).message}`);
    return false;
  }
}

runScript(async () => {
  const directory = process.argv[2];
  if (!directory) {
    throw new Error('Usage: npm run check:captures -- <directory>');
  }
  const relativePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(name =>
    /\.(xml|json|txt)$/.test(name),
  );
  const modules = await loadModules<{ CAPTURE_CHECKS: CaptureCheck[] }>(__dirname, '.captures.ts');
  const results = [...modules.values()]
    .flatMap(module => module.CAPTURE_CHECKS)
    .flatMap(check =>
      relativePaths
        .filter(name => check.pathPattern.test(name))
        .map(name => runCheck(check, directory, name)),
    );

  for (const { name, isValid } of await checkActions(
    relativePaths.map(relativePath => path.join(directory, relativePath)),
  )) {
    if (isValid === undefined) {
      console.log(`${name}: in no recorded SCPD file, not checked`);
      continue;
    }
    if (!isValid) {
      console.error(`${name}: arguments match no recorded SCPD file`);
    }
    results.push(isValid);
  }

  const failureCount = results.filter(isPassed => !isPassed).length;
  console.log(`captures: ${results.length - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount > 0 || results.length === 0 ? 1 : 0;
});
