import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import type {Services} from '../services/services';
import type {ApiError} from './errors';
import {sendRequest} from './request';

type TokenResult = {token: string} | {error: ApiError};

export interface Session {
  /** Returns the bearer token, creating the account first when the device has none. */
  getToken(queryApi: BaseQueryApi): Promise<TokenResult>;
  /** Stores another account's token, or with null forgets the account. */
  replaceToken(token: string | null): Promise<void>;
}

export const createSession = ({apiUrl, tokenStore}: Services): Session => {
  // Shared by concurrent requests, so that they create one account between them.
  let tokenRequest: Promise<TokenResult> | null = null;

  const loadOrCreateToken = async (
    queryApi: BaseQueryApi,
  ): Promise<TokenResult> => {
    const storedToken = await tokenStore.getToken();
    if (storedToken) {
      return {token: storedToken};
    }
    const result = await sendRequest(
      apiUrl,
      {url: '/accounts', method: 'POST'},
      queryApi,
    );
    if ('error' in result) {
      return result;
    }
    // The device may have joined an account during the request.
    const token =
      (await tokenStore.getToken()) ?? (result.data as {token: string}).token;
    await tokenStore.setToken(token);
    return {token};
  };

  return {
    getToken: async queryApi => {
      tokenRequest ??= loadOrCreateToken(queryApi);
      try {
        const result = await tokenRequest;
        if ('error' in result) {
          tokenRequest = null;
        }
        return result;
      } catch (error) {
        tokenRequest = null;
        throw error;
      }
    },
    replaceToken: async token => {
      await (token ? tokenStore.setToken(token) : tokenStore.clearToken());
      tokenRequest = null;
    },
  };
};
