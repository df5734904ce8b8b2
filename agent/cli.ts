import { once } from 'node:events';
import type { Server } from 'node:https';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { OperatingSystem } from '../src/domain/computers/agent';
import { ComputerController } from './computer-controller';
import { ConfigDirectory } from './config-directory';
import type { Executor } from './executor';
import { ALL_IPV4_INTERFACES, parseOptions, USAGE, type AgentOptions } from './options';
import { createAgentServer } from './server';

const OPERATING_SYSTEMS: Partial<Record<NodeJS.Platform, OperatingSystem>> = {
  win32: 'windows',
  darwin: 'macos',
  linux: 'linux',
};

interface CliDependencies {
  executor: Executor;
  printLine: (line: string) => void;
}

function listAddresses(host: string): string[] {
  if (host !== ALL_IPV4_INTERFACES) {
    return [host];
  }
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

async function startServer(
  { allowsCommands, host, port }: AgentOptions,
  config: ConfigDirectory,
  { executor, printLine }: CliDependencies,
): Promise<Server> {
  const operatingSystem = OPERATING_SYSTEMS[process.platform];
  if (!operatingSystem) {
    throw new Error(`Platform must be win32, darwin or linux, received ${process.platform}`);
  }
  const server = createAgentServer({
    identity: config.readIdentity(),
    controller: new ComputerController({ operatingSystem, allowsCommands, executor }),
    readSecret: () => config.readSecret(),
    writeLog(message) {
      // A message can quote a request, whose control characters must not forge a log line.
      const line = `${new Date().toISOString()} ${message.replace(/\p{Cc}/gu, ' ')}`;
      config.appendLogLine(line);
      printLine(line);
    },
  });
  await once(server.listen(port, host), 'listening');
  return server;
}

/** Resolves to the listening server, or to undefined for the options that only print something. */
export async function runCli(
  args: string[],
  dependencies: CliDependencies,
): Promise<Server | undefined> {
  const { printLine } = dependencies;
  const options = parseOptions(args);
  if (options.showsHelp) {
    printLine(USAGE);
    return undefined;
  }

  const config = new ConfigDirectory(options.configDirectory);
  const { isSecretNew } = await config.createMissingFiles();
  if (options.rotatesSecret) {
    config.rotateSecret();
  }
  const secret = config.readSecret();
  const { fingerprint } = config.readIdentity();
  if (options.showsCode || options.rotatesSecret) {
    printLine(`Fingerprint:   ${fingerprint}`);
    printLine(`Pairing code:  ${secret}`);
    return undefined;
  }

  const server = await startServer(options, config, dependencies);
  printLine('The Boxline agent is running. Press Ctrl+C to stop it.');
  printLine(`Address:       ${listAddresses(options.host).join(', ')}`);
  printLine(`Port:          ${(server.address() as AddressInfo).port}`);
  printLine(`Fingerprint:   ${fingerprint}`);
  // With autostart this output goes to a system log, where the secret does not belong.
  printLine(`Pairing code:  ${isSecretNew ? secret : 'hidden (print it with --show-code)'}`);
  printLine(`Own commands:  ${options.allowsCommands ? 'on' : 'off (see --allow-commands)'}`);
  printLine(`Log:           ${config.logPath}`);
  return server;
}
