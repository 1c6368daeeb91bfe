export interface ApiError {
  /**
   * - `unreachable`: no connection, a timeout, or a reply that is not the API's (a Wi-Fi login page)
   * - `unavailable`: status 429 or 5xx; a retry may succeed
   * - `unauthorized`: status 401; the account no longer exists
   * - `rejected`: any other 4xx; a retry gives the same result
   */
  kind: 'unreachable' | 'unavailable' | 'unauthorized' | 'rejected';
  status?: number;
}

export const isApiError = (error: unknown): error is ApiError =>
  typeof error === 'object' && error !== null && 'kind' in error;

export const hasErrorKind = (error: unknown, kind: ApiError['kind']): boolean =>
  isApiError(error) && error.kind === kind;
