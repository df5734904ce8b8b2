import { z } from 'zod';
import { createParsedField, nameField, optionalTextField } from '../form-fields';
import { parseMacAddress } from '../network/mac-address';
import { parseHostAddress, parsePort } from '../routers/host-address';
import { DEFAULT_AGENT_PORT, MAX_COMMAND_LENGTH } from './agent';
import { parsePairingCode } from './pairing-code';

export const computerFormSchema = z
  .object({
    name: nameField,
    mac: createParsedField(parseMacAddress, 'computers.validation.mac'),
    ip: optionalTextField.pipe(
      createParsedField(parseHostAddress, 'computers.validation.ip').optional(),
    ),
    agentPort: optionalTextField.pipe(createParsedField(parsePort, 'validation.port').optional()),
  })
  .transform(({ name, mac, ip, agentPort }) => ({
    name,
    mac,
    ip: ip?.host,
    // A port in a pasted address takes precedence over the prefilled port field.
    agentPort: ip?.port ?? agentPort ?? DEFAULT_AGENT_PORT,
  }));

export const pairingFormSchema = z.object({
  pairingCode: createParsedField(parsePairingCode, 'computers.validation.pairingCode'),
});

export const commandFormSchema = z.object({
  name: nameField,
  commandLine: z
    .string()
    .trim()
    .min(1, 'computers.validation.commandLine')
    .max(MAX_COMMAND_LENGTH, 'validation.tooLong')
    // cmd.exe would silently drop everything after the first line.
    .regex(/^[^\r\n]*$/, 'computers.validation.singleLine'),
  needsConfirmation: z.boolean(),
});

export type ComputerSettings = z.output<typeof computerFormSchema>;
export type CommandSettings = z.output<typeof commandFormSchema>;
