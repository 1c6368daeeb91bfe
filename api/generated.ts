import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    createAccount: build.mutation<
      CreateAccountApiResponse,
      CreateAccountApiArg
    >({
      query: () => ({url: `/accounts`, method: 'POST'}),
    }),
    redeemLinkCode: build.mutation<
      RedeemLinkCodeApiResponse,
      RedeemLinkCodeApiArg
    >({
      query: queryArg => ({
        url: `/accounts/link`,
        method: 'POST',
        body: queryArg.codeAttempt,
      }),
    }),
    redeemRecoveryCode: build.mutation<
      RedeemRecoveryCodeApiResponse,
      RedeemRecoveryCodeApiArg
    >({
      query: queryArg => ({
        url: `/accounts/recover`,
        method: 'POST',
        body: queryArg.codeAttempt,
      }),
    }),
    createLinkCode: build.mutation<
      CreateLinkCodeApiResponse,
      CreateLinkCodeApiArg
    >({
      query: () => ({url: `/me/link-code`, method: 'POST'}),
    }),
    createRecoveryCode: build.mutation<
      CreateRecoveryCodeApiResponse,
      CreateRecoveryCodeApiArg
    >({
      query: () => ({url: `/me/recovery-code`, method: 'POST'}),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({url: `/me`, method: 'DELETE'}),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as api};
export type CreateAccountApiResponse =
  /** status 201 Successful Response */ AccountCredentials;
export type CreateAccountApiArg = void;
export type RedeemLinkCodeApiResponse =
  /** status 200 Successful Response */ AccountCredentials;
export type RedeemLinkCodeApiArg = {
  codeAttempt: CodeAttempt;
};
export type RedeemRecoveryCodeApiResponse =
  /** status 200 Successful Response */ AccountCredentials;
export type RedeemRecoveryCodeApiArg = {
  codeAttempt: CodeAttempt;
};
export type CreateLinkCodeApiResponse =
  /** status 201 Successful Response */ LinkCode;
export type CreateLinkCodeApiArg = void;
export type CreateRecoveryCodeApiResponse =
  /** status 201 Successful Response */ RecoveryCode;
export type CreateRecoveryCodeApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type AccountCredentials = {
  token: string;
  userId: string;
};
export type ValidationError = {
  loc: (string | number)[];
  msg: string;
  type: string;
  input?: any;
  ctx?: object;
};
export type HttpValidationError = {
  detail?: ValidationError[];
};
export type CodeAttempt = {
  code: string;
};
export type LinkCode = {
  code: string;
  expiresAt: string;
};
export type RecoveryCode = {
  code: string;
};
export const {
  useCreateAccountMutation,
  useRedeemLinkCodeMutation,
  useRedeemRecoveryCodeMutation,
  useCreateLinkCodeMutation,
  useCreateRecoveryCodeMutation,
  useDeleteAccountMutation,
} = injectedRtkApi;
