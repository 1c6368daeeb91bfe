import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {text as readText} from 'node:stream/consumers';
import {PYTHON, SERVER_DIRECTORY} from '../../dev/server';

/** Starts the real API on a throwaway MySQL database. */
export const startTemporaryApi = async () => {
  const server = spawn(PYTHON, ['-m', 'dev.temporary_api'], {
    cwd: SERVER_DIRECTORY,
  });
  const log = readText(server.stderr);
  const exit = once(server, 'exit');
  const output = await Promise.race([
    once(server.stdout, 'data'),
    exit.then(() => null),
  ]);
  if (!output) {
    throw new Error(`dev.temporary_api exited:\n${await log}`);
  }
  return {
    url: String(output[0]).trim(),
    stop: async () => {
      server.stdin.end();
      await exit;
    },
  };
};

export type TemporaryApi = Awaited<ReturnType<typeof startTemporaryApi>>;
