import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, mkdtempSync, openSync, readFileSync, rmSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {resolve} from 'node:path';
import {
  checkServerPackages,
  PYTHON,
  SERVER_DIRECTORY,
  waitForServerStack,
} from '../../dev/server';

const findFreePort = async (): Promise<number> => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
};

/** Starts the real server on a temporary database, and serves a production build of the preview. */
export default async function startStack(): Promise<() => Promise<void>> {
  checkServerPackages();
  mkdirSync('out', {recursive: true});
  const dataDirectory = mkdtempSync(resolve('out/stack-'));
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

  process.env.API_URL = `http://127.0.0.1:${apiPort}`;
  process.env.MAIL_DIRECTORY = resolve(dataDirectory, 'mail');
  process.env.VITE_STATUS_NOTE = 'Positions are simulated';
  const vite = await import('vite');
  const viteConfig = {
    configFile: 'dev/web/vite.config.mts',
    logLevel: 'error',
    build: {outDir: resolve(dataDirectory, 'preview')},
    preview: {port: await findFreePort()},
  } as const;
  await vite.build(viteConfig);
  const preview = await vite.preview(viteConfig);
  process.env.PREVIEW_URL = preview.resolvedUrls?.local[0];

  const settings = await Promise.race([
    waitForServerStack(dataDirectory),
    serverExit.then(() => null),
  ]);
  if (!settings) {
    throw new Error(`The server exited:\n${readFileSync(logPath, 'utf8')}`);
  }
  Object.assign(process.env, settings);

  return async () => {
    await preview.close();
    server.kill();
    await serverExit;
    rmSync(dataDirectory, {recursive: true});
  };
}
