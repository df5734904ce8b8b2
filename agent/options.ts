import { homedir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEFAULT_AGENT_PORT } from '../src/domain/computers/agent';

// IPv4 only: a computer's IPv6 address is usually public.
export const ALL_IPV4_INTERFACES = '0.0.0.0';
const MAX_PORT = 65535;

export const USAGE = `Lets the Boxline app control this computer.

Options:
  --allow-commands           Let paired phones run any command as this user
  --host <address>           Listen on this address only (default: every IPv4 address)
  --port <number>            Listen on this port (default: ${DEFAULT_AGENT_PORT})
  --config-directory <path>  Keep key, secret and log here (default: ~/.boxline-agent)
  --show-code                Print the fingerprint and the pairing code, and exit
  --rotate-secret            Replace the pairing code, which unpairs every phone, and exit
  --help                     Print this text`;

export function parseOptions(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      'allow-commands': { type: 'boolean', default: false },
      host: { type: 'string', default: ALL_IPV4_INTERFACES },
      port: { type: 'string', default: String(DEFAULT_AGENT_PORT) },
      'config-directory': { type: 'string', default: path.join(homedir(), '.boxline-agent') },
      'show-code': { type: 'boolean', default: false },
      'rotate-secret': { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h', default: false },
    },
  });
  if (!/^\d+$/.test(values.port) || Number(values.port) > MAX_PORT) {
    throw new Error(`--port must be an integer from 0 to ${MAX_PORT}, received "${values.port}"`);
  }
  // Node would listen on every address, also the public IPv6 ones.
  if (values.host === '') {
    throw new Error('--host must not be empty');
  }
  return {
    allowsCommands: values['allow-commands'],
    host: values.host,
    port: Number(values.port),
    configDirectory: values['config-directory'],
    showsCode: values['show-code'],
    rotatesSecret: values['rotate-secret'],
    showsHelp: values.help,
  };
}

export type AgentOptions = ReturnType<typeof parseOptions>;
