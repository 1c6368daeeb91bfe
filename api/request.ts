import {
  fetchBaseQuery,
  type BaseQueryApi,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';
import type {ApiError} from './errors';

export const REQUEST_TIMEOUT_MS = 8000;

export type ApiResult = {data: unknown} | {error: ApiError};

const CONTENT_TOO_LARGE_STATUS = 413;

const classifyError = (error: FetchBaseQueryError): ApiError => {
  // The API's only reply that is not JSON. Any other comes from something in between.
  const isTooLarge =
    error.status === 'PARSING_ERROR' &&
    error.originalStatus === CONTENT_TOO_LARGE_STATUS;
  const status = isTooLarge ? CONTENT_TOO_LARGE_STATUS : error.status;
  if (typeof status !== 'number') {
    return {kind: 'unreachable'};
  }
  if (status === 401) {
    return {kind: 'unauthorized', status};
  }
  const isTemporary = status === 429 || status >= 500;
  return {kind: isTemporary ? 'unavailable' : 'rejected', status};
};

export const sendRequest = async (
  baseUrl: string,
  request: FetchArgs,
  queryApi: BaseQueryApi,
): Promise<ApiResult> => {
  const {data, error, meta} = await fetchBaseQuery({
    baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
  })(request, queryApi, {});
  if (error) {
    return {error: classifyError(error)};
  }
  // The API never sends status 200 without a body, but a Wi-Fi login page can.
  const isEmptyPage = data === null && meta?.response?.status === 200;
  return isEmptyPage ? {error: {kind: 'unreachable'}} : {data};
};
