import {createAppStore, type AppStore} from '../store/store';
import {createFakeServices, type FakeServices} from '../test/fakes/services';
import {RawReply, startStubApi, type StubApi} from '../test/stub-api/server';
import {baseApi} from './baseApi';
import {api} from './generated';

let stubApi: StubApi;
let services: FakeServices;
let store: AppStore;

const requestCalls = (portId = 'MXCZM') =>
  store.dispatch(
    api.endpoints.getPortCalls.initiate({portId}, {forceRefetch: true}),
  );

beforeEach(async () => {
  stubApi = await startStubApi();
  services = createFakeServices(stubApi.url);
  store = createAppStore(services);
});

afterEach(() => {
  jest.useRealTimers();
  store.dispatch(baseApi.util.resetApiState());
  stubApi.close();
});

describe('the account', () => {
  test('is created once for concurrent requests', async () => {
    await Promise.all(['MXCZM', 'USMIA', 'BSNAS'].map(requestCalls));

    expect(stubApi.getRequests('POST /accounts')).toHaveLength(1);
  });

  test('is not created when the keychain has a token, as after a reinstall', async () => {
    await services.tokenStore.setToken('kept-token');

    await requestCalls();

    expect(stubApi.getRequests('POST /accounts')).toEqual([]);
    expect(
      stubApi.getRequests('GET /ports/MXCZM/calls')[0]?.headers.authorization,
    ).toBe('Bearer kept-token');
  });

  test('is created by a later request after a first launch offline', async () => {
    stubApi.setReachable(false);
    await requestCalls();
    stubApi.setReachable(true);

    const {isSuccess} = await requestCalls();

    expect(isSuccess).toBe(true);
    expect(await services.tokenStore.getToken()).toBe('stub-token');
  });

  test('is not taken from a Wi-Fi login page', async () => {
    stubApi.replies['POST /accounts'] = new RawReply(200, '<p>', 'text/html');

    await requestCalls();

    expect(await services.tokenStore.getToken()).toBeNull();
  });
});

test.each([
  ['a login page', new RawReply(200, '<html>', 'text/html'), 'unreachable'],
  ['an empty page', new RawReply(200, '', 'text/html'), 'unreachable'],
  ['a proxy’s 401', new RawReply(401, '<html>', 'text/html'), 'unreachable'],
  ['status 401', new RawReply(401), 'unauthorized'],
  ['status 413', new RawReply(413, 'Too large', 'text/plain'), 'rejected'],
  ['status 422', new RawReply(422), 'rejected'],
  ['status 429', new RawReply(429), 'unavailable'],
  ['status 503', new RawReply(503), 'unavailable'],
])('%s gives the matching error kind', async (_name, reply, expectedKind) => {
  stubApi.replies['GET /ports/*/calls'] = reply;

  const {error} = await requestCalls();

  expect(error).toMatchObject({kind: expectedKind});
});

test('a request without a reply is unreachable after 8 seconds', async () => {
  await services.tokenStore.setToken('token');
  stubApi.replies['GET /ports/*/calls'] = () => new Promise(() => {});
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  const selectError = () =>
    api.endpoints.getPortCalls.select({portId: 'MXCZM'})(store.getState())
      .error;
  const request = requestCalls();

  await jest.advanceTimersByTimeAsync(7999);
  expect(selectError()).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);

  expect((await request).error).toEqual({kind: 'unreachable'});
});
