import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

export const readText = (path: string) => readFileSync(path, 'utf8');

/** Lists the tracked and new files that match Git pathspecs, so build output and Pods are left out. */
export const listFiles = (...pathspecs: string[]) =>
  execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', ...pathspecs],
    {encoding: 'utf8'},
  )
    .split('\n')
    .filter(Boolean);

/** Returns the first capture group of each match of a global `pattern`. */
export const findCaptures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1] ?? '');

export const assertContainsAll = (actual: string[], expected: string[]) => {
  const missing = expected.filter(item => !actual.includes(item));
  if (expected.length === 0 || missing.length > 0) {
    throw new Error(
      `Expected ${expected.length} items; missing: [${missing.join(', ')}]`,
    );
  }
};
