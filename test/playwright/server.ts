import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {openSync, readFileSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {resolve} from 'node:path';
import {promisify} from 'node:util';
import {
  checkServerPackages,
  PYTHON,
  SERVER_DIRECTORY,
  waitForServerStack,
} from '../../dev/server';

export const findFreePort = async (): Promise<number> => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
};

/** Starts every server process on a temporary database and the AIS simulator. */
export const startServer = async (dataDirectory: string) => {
  checkServerPackages();
  const logPath = resolve(dataDirectory, 'server.log');
  const log = openSync(logPath, 'a');
  const apiPort = await findFreePort();
  const server = spawn(
    PYTHON,
    [
      ...['-m', 'dev.stack', '--temporary', '--data-directory', dataDirectory],
      ...['--api-port', `${apiPort}`],
      ...['--upstreams-port', `${await findFreePort()}`],
    ],
    {cwd: SERVER_DIRECTORY, stdio: ['ignore', log, log]},
  );
  const serverExit = once(server, 'exit');
  process.once('exit', () => server.kill());

  return {
    url: `http://127.0.0.1:${apiPort}`,
    /** Resolves with the environment variables that locate the server's data. */
    waitUntilReady: async (): Promise<Record<string, string>> => {
      const settings = await Promise.race([
        waitForServerStack(dataDirectory),
        serverExit.then(() => null),
      ]);
      if (!settings) {
        throw new Error(`The server exited:\n${readFileSync(logPath, 'utf8')}`);
      }
      return {...settings, MAIL_DIRECTORY: resolve(dataDirectory, 'mail')};
    },
    stop: async () => {
      server.kill();
      await serverExit;
    },
  };
};

/** Runs `python -m ARGUMENTS` against the database of the server under test, and returns its output. */
export const runServerModule = async (...args: string[]): Promise<string> => {
  const {stdout} = await promisify(execFile)(PYTHON, ['-m', ...args], {
    cwd: SERVER_DIRECTORY,
  });
  return stdout;
};
