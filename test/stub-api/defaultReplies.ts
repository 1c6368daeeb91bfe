import type {CreateAccountApiResponse} from '../../api/generated';
import {accountReplies} from './accountReplies';
import {portReplies} from './ports';
import {quoteReplies} from './quotes';
import type {Replies} from './server';
import {shipReplies} from './ships';
import {voyageReplies} from './voyages';

export const defaultReplies: Replies = {
  ...accountReplies,
  ...portReplies,
  ...quoteReplies,
  ...shipReplies,
  ...voyageReplies,
  'POST /usage-events': {},
  'POST /accounts': {
    token: 'stub-token',
    userId: '00000000-0000-4000-8000-000000000001',
  } satisfies CreateAccountApiResponse,
};
