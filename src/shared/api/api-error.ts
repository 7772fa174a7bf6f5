import { z } from 'zod';

type ApiErrorDetails = {
  code: string;
  message: string;
  status?: number;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  cause?: unknown;
};

/** The error of every failed request. `message` is for developers; users see `code` translated. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The server's error code, or `network` or `timeout` when no response arrived. */
  readonly code: string;
  /** The HTTP status. Undefined when no response arrived. */
  readonly status: number | undefined;
  /** The error code of each rejected request field. */
  readonly fields: Record<string, string>;
  /** The remaining time of a lockout or throttle. */
  readonly retryAfterSeconds: number | undefined;

  constructor({ code, message, status, fields = {}, retryAfterSeconds, cause }: ApiErrorDetails) {
    super(message, { cause });
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function hasFieldError(error: unknown, fieldName: string): boolean {
  return error instanceof ApiError && fieldName in error.fields;
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string()).nullish(),
});

/** A body in another format, such as a proxy's error page, gives the code `unexpected_response`. */
export function parseErrorResponse(status: number, headers: Headers, body: string): ApiError {
  const retryAfterSeconds = Number(headers.get('Retry-After')) || undefined;
  try {
    const { code, message, fields } = errorBodySchema.parse(JSON.parse(body));
    return new ApiError({ code, message, status, fields: fields ?? undefined, retryAfterSeconds });
  } catch {
    const message = `The response with status ${status} has no error body`;
    return new ApiError({ code: 'unexpected_response', message, status });
  }
}
