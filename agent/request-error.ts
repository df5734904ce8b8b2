const STATUS_BY_CODE = {
  badRequest: 400,
  unauthorized: 401,
  commandsDisabled: 403,
  notFound: 404,
  rateLimited: 429,
  actionFailed: 500,
  unsupportedAction: 501,
};

/** A refusal, which the server sends as `{ error: code, message }`. */
export class RequestError extends Error {
  readonly status: number;

  constructor(
    readonly code: keyof typeof STATUS_BY_CODE,
    message: string,
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}
