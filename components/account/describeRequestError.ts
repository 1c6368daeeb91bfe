import type {MessageDescriptor} from 'react-intl';
import {hasErrorKind, isApiError} from '../../api/errors';
import {codeMessages as messages} from './messages';

/** Explains why a request to create or redeem a code got no answer. */
export const describeRequestError = (error: unknown): MessageDescriptor => {
  if (hasErrorKind(error, 'unreachable')) {
    return messages.offline;
  }
  return isApiError(error) && error.status === 429
    ? messages.tooManyAttempts
    : messages.unavailable;
};
