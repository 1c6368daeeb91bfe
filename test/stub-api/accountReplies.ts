import type {
  AccountCredentials,
  LinkCode,
  RecoveryCode,
  SyncRequest,
  SyncResponse,
} from '../../api/generated';
import type {RecordedRequest} from './server';

const USER_ID = '00000000-0000-4000-8000-000000000001';

export const joinedAccount: AccountCredentials = {
  token: 'joined-token',
  userId: '00000000-0000-4000-8000-000000000002',
};

/** Accepts every change and has no other rows. */
export const acceptChanges = ({
  body,
  headers,
}: Pick<RecordedRequest, 'body' | 'headers'>): SyncResponse => {
  const {cursor, changes} = JSON.parse(body) as SyncRequest;
  const hasJoined = headers.authorization === `Bearer ${joinedAccount.token}`;
  return {
    userId: hasJoined ? joinedAccount.userId : USER_ID,
    cursor: cursor + changes.length,
    hasMore: false,
    isCursorUnknown: false,
    serverTimestamp: Date.now(),
    rows: changes.map(({record, isDeleted, timestamps}) => ({
      record,
      isDeleted,
      timestamp: Math.max(...Object.values(timestamps)),
    })),
    rejections: [],
  };
};

export const accountReplies = {
  'PUT /sync': acceptChanges,
  'POST /me/link-code': {
    code: '7K2M-9QXD',
    expiresAt: '2027-01-01T00:10:00Z',
  } satisfies LinkCode,
  'POST /me/recovery-code': {
    code: '4F7K-2M9Q-XD3B-8HNW-6TCV-5RJZ',
  } satisfies RecoveryCode,
  'POST /accounts/link': joinedAccount,
  'POST /accounts/recover': joinedAccount,
  'DELETE /me': {},
};
