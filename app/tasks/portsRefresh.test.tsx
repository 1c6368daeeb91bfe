import {act, waitFor} from '@testing-library/react-native';
import {api} from '../../api/generated';
import {selectPorts} from '../../store/ports';
import {runSync} from '../../store/sync/runSync';
import {selectSyncStatus} from '../../store/sync/syncStatus';
import {launchApp} from '../../test/jest/launchApp';
import {defaultReplies} from '../../test/stub-api/defaultReplies';
import {RawReply} from '../../test/stub-api/server';

test('a download that failed at launch is repeated once a sync succeeds', async () => {
  const {store, api: stubApi} = await launchApp({
    replies: {'GET /ports': new RawReply(503), 'PUT /sync': new RawReply(503)},
  });
  await waitFor(() => {
    expect(api.endpoints.listPorts.select()(store.getState()).isError).toBe(
      true,
    );
    expect(selectSyncStatus(store.getState()).errorKind).toBe('unavailable');
  });
  Object.assign(stubApi.replies, defaultReplies);

  await act(() => store.dispatch(runSync()));

  await waitFor(() => expect(selectPorts(store.getState())).not.toEqual([]));
});
