import {waitFor} from '@testing-library/react-native';
import {launchApp} from '../../test/jest/launchApp';
import {RawReply} from '../../test/stub-api/server';

test('a server that refuses every token causes no loop of new accounts', async () => {
  const {api, services} = await launchApp({
    replies: {'PUT /sync': new RawReply(401)},
  });

  await waitFor(() => expect(services.dialogs.getOpenDialog()).not.toBeNull());

  expect(api.getRequests('POST /accounts')).toHaveLength(2);
});
