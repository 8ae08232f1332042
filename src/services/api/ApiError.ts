/** The server could not be reached. */
export const NETWORK_UNAVAILABLE = 'network_unavailable';
/** The server did not answer in time; it may still have applied the request. */
export const TIMEOUT = 'timeout';
/** The response was an error without a problem document, such as a proxy's error page. */
export const UNKNOWN = 'unknown';

interface ApiErrorFields {
  code: string;
  detail: string;
  status?: number;
  problem?: Record<string, unknown>;
}

/** A failed HTTP request or realtime command. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The problem's stable code, which `getErrorMessage` translates. */
  readonly code: string;
  /** The HTTP status, or undefined when no HTTP response exists. */
  readonly status: number | undefined;
  /** Every member of the problem document, extensions included. */
  readonly problem: Record<string, unknown>;

  constructor({ code, detail, status, problem = {} }: ApiErrorFields) {
    super(`${code}: ${detail}`);
    this.code = code;
    this.status = status;
    this.problem = problem;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 404 || error.status === 410);
}

/** Reports whether the server refused the request itself, so that repeating it cannot succeed. */
export function isClientError(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}

/** Reports whether the caller cancelled the request through its AbortSignal. */
export function isAbortError(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'name' in error && error.name === 'AbortError';
}

/** Builds the error for a response whose status is 400 or above. */
export async function readApiError(response: Response): Promise<ApiError> {
  const { status } = response;
  const isJson = response.headers.get('Content-Type')?.includes('json') ?? false;
  const problem: Record<string, unknown> = isJson ? await response.json() : {};
  return new ApiError({
    code: typeof problem.code === 'string' ? problem.code : UNKNOWN,
    detail: typeof problem.detail === 'string' ? problem.detail : `HTTP status ${status}`,
    status,
    problem,
  });
}
