import {existsSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

export const SERVER_DIRECTORY = resolve('server');
export const PYTHON = resolve('server/.venv/bin/python');

export const checkServerPackages = (): void => {
  if (!existsSync(PYTHON)) {
    console.error(
      'server/.venv is missing. Create it with:\n' +
        '  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt -e server',
    );
    process.exit(1);
  }
};

/** Resolves with the database and Redis settings once `python -m dev.stack` serves data. */
export const waitForServerStack = async (
  dataDirectory: string,
): Promise<Record<string, string>> => {
  const readyFile = resolve(dataDirectory, 'ready.json');
  while (!existsSync(readyFile)) {
    await sleep(200, undefined, {ref: false});
  }
  // The file exists just before it has its content.
  await sleep(100);
  return JSON.parse(readFileSync(readyFile, 'utf8'));
};
