import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {PYTHON, SERVER_DIRECTORY} from '../../dev/server';

/** Runs `python -m ARGUMENTS` against the database of the server under test, and returns its output. */
export const runServerModule = async (...args: string[]): Promise<string> => {
  const {stdout} = await promisify(execFile)(PYTHON, ['-m', ...args], {
    cwd: SERVER_DIRECTORY,
  });
  return stdout;
};
