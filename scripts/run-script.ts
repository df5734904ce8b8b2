/** Runs a command-line program. A failure prints its message to stderr and exits with code 1. */
export function runScript(runProgram: () => Promise<void>): void {
  runProgram().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
