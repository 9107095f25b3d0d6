/** The error of a failed query or mutation. `status` is null if the server did not respond. */
export interface ApiError {
  status: number | null;
  code: string;
  /** Fit to show to the user. */
  message: string;
}

export const GENERIC_ERROR_MESSAGE = "Something went wrong. Please try again.";

export const NETWORK_ERROR: ApiError = {
  status: null,
  code: "network_error",
  message: "Can’t reach Chalkline. Check your connection and try again.",
};

export function isApiError(error: unknown): error is ApiError {
  return typeof error === "object" && error !== null && "status" in error && "code" in error;
}

/** Whether the network or the server failed, as opposed to the server rejecting the request. */
export function isUnreachableError(error: unknown): boolean {
  return isApiError(error) && (error.status === null || error.status >= 500);
}

export function isNotFoundError(error: unknown): error is ApiError {
  return isApiError(error) && error.status === 404;
}

/** Whether a read failed and left its cached data in use. A 401 or a 404 withdraws that data. */
export function isRefreshFailure(error: unknown): boolean {
  return isApiError(error) && error.status !== 401 && error.status !== 404;
}

export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : GENERIC_ERROR_MESSAGE;
}
