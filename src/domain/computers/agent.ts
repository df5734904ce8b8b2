import { z } from 'zod';

// The app and the PC agent in agent/ both import this file.

export const DEFAULT_AGENT_PORT = 8726;
export const COMMAND_TIMEOUT_MS = 60_000;
export const MAX_OUTPUT_BYTES = 1024 * 1024;
/** cmd.exe accepts 8,191 characters, including its own arguments. */
export const MAX_COMMAND_LENGTH = 8000;

export const systemActionSchema = z.enum([
  'lock',
  'logOff',
  'sleep',
  'hibernate',
  'restart',
  'shutDown',
]);

export const AGENT_ACTIONS = [...systemActionSchema.options, 'screenshot'] as const;

export const agentStatusSchema = z.object({
  operatingSystem: z.enum(['windows', 'macos', 'linux']),
  /** Strings, because a newer agent can list actions that this release does not know. */
  supportedActions: z.array(z.string()),
  allowsCommands: z.boolean(),
});

export const commandResultSchema = z.object({
  /** stdout and stderr, in the order of arrival. */
  output: z.string(),
  /** Null when a signal ended the process. */
  exitCode: z.number().nullable(),
  isTimedOut: z.boolean(),
  isTruncated: z.boolean(),
});

/** In pixels. */
export interface ImageSize {
  width: number;
  height: number;
}

export type SystemAction = z.infer<typeof systemActionSchema>;
export type AgentAction = (typeof AGENT_ACTIONS)[number];
export type AgentStatus = z.infer<typeof agentStatusSchema>;
export type OperatingSystem = AgentStatus['operatingSystem'];
export type CommandResult = z.infer<typeof commandResultSchema>;
