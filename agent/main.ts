import { runCli } from './cli';
import { processExecutor } from './process-executor';

runCli(process.argv.slice(2), { executor: processExecutor, printLine: console.log }).catch(
  (error: NodeJS.ErrnoException) => {
    console.error(error.message);
    if (error.code === 'EADDRINUSE') {
      console.error('The agent may already be running. If not, choose another port with --port.');
    }
    process.exitCode = 1;
  },
);
