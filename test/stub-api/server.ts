import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {defaultReplies} from './defaultReplies';

export interface RecordedRequest {
  /** The method and path, such as `GET /ships/9829930`. */
  route: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: string;
}

/** A reply other than JSON with status 200. */
export class RawReply {
  constructor(
    readonly status: number,
    readonly body = '{"detail":"Stub error."}',
    readonly contentType = 'application/json',
  ) {}
}

type Reply = object | ((request: RecordedRequest) => object | Promise<object>);

/** Replies by route. A `*` in a key matches one path segment; an exact key wins. */
export type Replies = Record<string, Reply>;

const findReply = (replies: Replies, route: string): Reply =>
  replies[route] ??
  Object.entries(replies).find(([pattern]) =>
    new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(route),
  )?.[1] ??
  new RawReply(404);

/** Starts an HTTP server that answers with fixed JSON in the API's shapes. */
export const startStubApi = async (overrides: Replies = {}) => {
  const replies = {...defaultReplies, ...overrides};
  const requests: RecordedRequest[] = [];
  let isReachable = true;

  const server = createServer(async (incoming, response) => {
    if (!isReachable) {
      response.destroy();
      return;
    }
    const url = new URL(incoming.url ?? '', 'http://127.0.0.1');
    const request = {
      route: `${incoming.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: incoming.headers,
      body: await readText(incoming).catch(() => ''),
    };
    requests.push(request);
    const reply = findReply(replies, request.route);
    const result = typeof reply === 'function' ? await reply(request) : reply;
    const {status, body, contentType} =
      result instanceof RawReply
        ? result
        : new RawReply(200, JSON.stringify(result));
    response
      .writeHead(status, {Connection: 'close', 'Content-Type': contentType})
      .end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    httpServer: server,
    /** Assign to a key to change a reply during a test. */
    replies,
    getRequests: (route: string) =>
      requests.filter(request => request.route === route),
    setReachable: (value: boolean) => {
      isReachable = value;
    },
    close: () => {
      server.closeAllConnections();
      server.close();
    },
  };
};

export type StubApi = Awaited<ReturnType<typeof startStubApi>>;
