import type { components } from './schema.generated';

export type ErrorCode = components['schemas']['ErrorCode'];
export type ErrorResponse = components['schemas']['ErrorResponse'];

/** The server answered with an error of its own. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;
  /** The code of each invalid field, by field name. */
  readonly fields: Record<string, ErrorCode>;

  constructor(status: number, { code, message, fields }: ErrorResponse) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields ?? {};
  }
}

/** The server refused the user's refresh token, so the user must sign in again. */
export class SessionEndedError extends ApiError {
  override name = 'SessionEndedError';
}

/** `unexpected_response` means that something other than the API answered, such as a captive portal. */
export type NetworkFailureReason = 'unreachable' | 'timeout' | 'unexpected_response';

/** No answer from the API arrived. The request may or may not have taken effect. */
export class NetworkError extends Error {
  override name = 'NetworkError';
  readonly reason: NetworkFailureReason;

  constructor(reason: NetworkFailureReason, cause?: unknown) {
    super(`The request failed with reason "${reason}".`, { cause });
    this.reason = reason;
  }
}
