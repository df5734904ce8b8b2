import { configureGlobal } from 'fast-check';
import { runCleanups } from './cleanup';

configureGlobal({ seed: 20270108, numRuns: 200 });

afterEach(runCleanups);
