import {
  createApi,
  type BaseQueryFn,
  type FetchArgs,
} from '@reduxjs/toolkit/query/react';
import type {Services} from '../services/services';
import type {ApiError} from './errors';
import {sendRequest} from './request';
import type {Session} from './session';

/** The extra argument of every thunk and query. */
export interface Dependencies {
  services: Services;
  session: Session;
}

/** These requests must not carry, or create, an account. */
const ANONYMOUS_PATH_PATTERN = /^\/(accounts|usage-events|health)\b/;

const baseQuery: BaseQueryFn<FetchArgs, unknown, ApiError> = async (
  request,
  queryApi,
) => {
  const {services, session} = queryApi.extra as Dependencies;
  if (ANONYMOUS_PATH_PATTERN.test(request.url)) {
    return sendRequest(services.apiUrl, request, queryApi);
  }
  const tokenResult = await session.getToken(queryApi);
  if ('error' in tokenResult) {
    return tokenResult;
  }
  const headers = {Authorization: `Bearer ${tokenResult.token}`};
  return sendRequest(services.apiUrl, {...request, headers}, queryApi);
};

/** generated.ts adds the endpoints. */
export const baseApi = createApi({
  baseQuery,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
