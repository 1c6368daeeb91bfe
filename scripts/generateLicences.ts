/** Writes assets/licences.json from the app's direct dependencies and its fonts. */
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies} from '../package.json';

const FONT_FAMILIES = ['Fraunces', 'Inter'];

/** Joins hard-wrapped lines and drops horizontal rules, so that the text wraps to the screen. */
const readParagraphs = (path: string): string =>
  readFileSync(path, 'utf8')
    .replace(/^[-=]{5,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

const readPackageLicence = (name: string) => {
  const directory = join('node_modules', name);
  const manifest = readFileSync(join(directory, 'package.json'), 'utf8');
  const fileName = readdirSync(directory).find(each =>
    /^licen[cs]e/i.test(each),
  );
  return {
    name,
    identifier: (JSON.parse(manifest) as {license: string}).license,
    text: fileName ? readParagraphs(join(directory, fileName)) : null,
  };
};

const readFontLicence = (name: string) => ({
  name,
  identifier: 'OFL-1.1',
  text: readParagraphs(`assets/fonts/${name}-LICENSE.txt`),
});

const licences = [
  ...FONT_FAMILIES.map(readFontLicence),
  ...Object.keys(dependencies).map(readPackageLicence),
];
writeFileSync('assets/licences.json', `${JSON.stringify(licences, null, 2)}\n`);
