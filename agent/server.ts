import https from 'node:https';
import { setTimeout as waitMs } from 'node:timers/promises';
import express, { type ErrorRequestHandler, type Router } from 'express';
import { z } from 'zod';
import {
  MAX_COMMAND_LENGTH,
  systemActionSchema,
  type SystemAction,
} from '../src/domain/computers/agent';
import { createAuthenticator } from './authentication';
import type { ComputerController } from './computer-controller';
import { RequestError } from './request-error';

/** A command that runs longer counts as successful: Windows' sleep command ends only on waking. */
const ACTION_RESULT_TIMEOUT_MS = 3000;

const commandRequestSchema = z.object({
  commandLine: z
    .string()
    .min(1)
    .max(MAX_COMMAND_LENGTH)
    .refine(text => !text.includes('\0')),
});

type LogWriter = (message: string) => void;

interface AgentServerOptions {
  identity: { key: string; cert: string };
  controller: ComputerController;
  /** Called for each request, so that a rotated secret takes effect at once. */
  readSecret: () => string;
  writeLog: LogWriter;
}

function parseAction(name: string): SystemAction {
  const { data: action } = systemActionSchema.safeParse(name);
  if (!action) {
    throw new RequestError('unsupportedAction', `Action ${JSON.stringify(name)} is unknown`);
  }
  return action;
}

function parseCommandLine(body: unknown): string {
  const { data } = commandRequestSchema.safeParse(body);
  if (!data) {
    throw new RequestError(
      'badRequest',
      `commandLine must have 1 to ${MAX_COMMAND_LENGTH} characters and no NUL`,
    );
  }
  return data.commandLine;
}

function createRoutes(controller: ComputerController, writeLog: LogWriter): Router {
  const latestRuns = new Map<SystemAction, Promise<string | undefined>>();
  const routes = express.Router();

  routes.get('/status', (_request, response) => response.json(controller.getStatus()));

  // The command starts after the reply has left, because it can end the network or this process.
  routes.post('/actions/:action', async ({ ip, params }, response) => {
    const action = parseAction(params.action);
    const [command] = controller.requireCommands(action);
    writeLog(`${ip} ${action}`);
    const run = new Promise(resolve => response.on('close', resolve)).then(() =>
      controller.runActionCommand(command),
    );
    latestRuns.set(action, run);
    response.json({ action });
    const failure = await run;
    if (failure) {
      writeLog(`${ip} ${action} failed: ${failure}`);
    }
  });

  routes.get('/actions/:action/result', async ({ params }, response) => {
    const run = latestRuns.get(parseAction(params.action));
    const timeout = waitMs(ACTION_RESULT_TIMEOUT_MS, undefined, { ref: false });
    response.json({ failure: (await Promise.race([run, timeout])) ?? null });
  });

  routes.get('/screenshot', async ({ ip }, response) => {
    writeLog(`${ip} screenshot`);
    const image = await controller.captureScreenshot();
    response.type('png').send(image);
  });

  routes.post('/commands', express.json(), async ({ ip, body }, response) => {
    const commandLine = parseCommandLine(body);
    writeLog(`${ip} command ${JSON.stringify(commandLine)}`);
    const result = await controller.runCustomCommand(commandLine);
    writeLog(`${ip} command ${result.isTimedOut ? 'timed out' : `exited with ${result.exitCode}`}`);
    response.json(result);
  });

  return routes;
}

function toRequestError(error: Error): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  // Express gives its errors about a malformed URL or body a `status`.
  return new RequestError('status' in error ? 'badRequest' : 'actionFailed', error.message);
}

function createErrorHandler(writeLog: LogWriter): ErrorRequestHandler {
  return (error: Error, { ip }, response, _next) => {
    const { status, code, message } = toRequestError(error);
    response.status(status).json({ error: code, message });
    // A blocked client must not be able to fill the disk.
    if (code !== 'rateLimited') {
      writeLog(`${ip} ${code}: ${message}`);
    }
  };
}

/** Returns the agent's HTTPS server, which is not listening yet. */
export function createAgentServer(options: AgentServerOptions): https.Server {
  const app = express();
  app.disable('x-powered-by');
  app.use(createAuthenticator(options.readSecret));
  app.use('/v1', createRoutes(options.controller, options.writeLog));
  app.use(({ method, path }) => {
    throw new RequestError('notFound', `No route for ${method} ${path}`);
  });
  app.use(createErrorHandler(options.writeLog));
  return https.createServer(options.identity, app);
}
