import {KEY_PREFIX} from 'redux-persist';
import {hasErrorKind} from '../api/errors';
import {api} from '../api/generated';
import {removeBackups} from './persistence/backups';
import {flushStore} from './persistence/flushStore';
import {removeByPrefix} from './persistence/removeByPrefix';
import {quotesSlice} from './quotes';
import type {AppThunk} from './store';
import {accountChangeFinished, accountChangeStarted} from './sync/syncStatus';
import {TABLE_NAMES} from './sync/tables';
import {userDataErased} from './userData';

export type CodeKind = 'link' | 'recovery';

const ERASED_SLICE_NAMES = [...Object.values(TABLE_NAMES), quotesSlice.name];

const pauseSyncDuring =
  (change: AppThunk<Promise<void>>): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(accountChangeStarted());
    try {
      await dispatch(change);
    } finally {
      dispatch(accountChangeFinished());
    }
  };

/** The token goes last: without it, data that survived a kill would be uploaded to a new account. */
const eraseDeviceData: AppThunk<Promise<void>> = async (
  dispatch,
  _getState,
  {services, session},
) => {
  dispatch(userDataErased());
  await dispatch(flushStore());
  // A slice that failed to load at launch is not overwritten by the flush.
  for (const sliceName of ERASED_SLICE_NAMES) {
    await removeByPrefix(services.storage, KEY_PREFIX + sliceName);
  }
  await removeBackups(services.storage);
  await session.replaceToken(null);
};

/** Switches to the code's account; the next sync merges the local rows in. Rejects with an `ApiError`. */
export const joinAccount = (kind: CodeKind, code: string) =>
  pauseSyncDuring(async (dispatch, _getState, {services, session}) => {
    const previousToken = await services.tokenStore.getToken();
    const {redeemLinkCode, redeemRecoveryCode} = api.endpoints;
    const endpoint = kind === 'link' ? redeemLinkCode : redeemRecoveryCode;
    const {token} = await dispatch(
      endpoint.initiate({codeAttempt: {code, previousToken}}, {track: false}),
    ).unwrap();
    await session.replaceToken(token);
  });

/** Rejects with an `ApiError`, and erases nothing, unless the server confirms that the account is gone. */
export const deleteAllData = () =>
  pauseSyncDuring(async dispatch => {
    const {error} = await dispatch(
      api.endpoints.deleteAccount.initiate(undefined, {track: false}),
    );
    if (error && !hasErrorKind(error, 'unauthorized')) {
      throw error;
    }
    await dispatch(eraseDeviceData);
  });

/** For an account that is gone. The next sync creates another and uploads the local rows to it. */
export const keepLocalData = () =>
  pauseSyncDuring((_dispatch, _getState, {session}) =>
    session.replaceToken(null),
  );

/** For an account that is gone. */
export const eraseLocalData = () => pauseSyncDuring(eraseDeviceData);
