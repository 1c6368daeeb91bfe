/** Writes assets/bar-icons. Native tab and top bars accept only bitmaps. */
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {Resvg} from '@resvg/resvg-js';
import type {BarIconName} from '../services/navigator';

const OUTPUT_DIRECTORY = 'assets/bar-icons';
const ICON_SIZE = 24;
const ICON_NAMES: BarIconName[] = [
  'anchor',
  'chevron-left',
  'ellipsis',
  'house',
  'map',
  'plus',
  'share',
  'ship',
  'star',
  'star-filled',
  'x',
];

const readSvg = (name: BarIconName): string =>
  name === 'star-filled'
    ? readSvg('star').replace('fill="none"', 'fill="currentColor"')
    : readFileSync(`node_modules/lucide-static/icons/${name}.svg`, 'utf8');

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const name of ICON_NAMES) {
  for (const scale of [1, 2, 3]) {
    const image = new Resvg(readSvg(name), {
      fitTo: {mode: 'width', value: ICON_SIZE * scale},
    }).render();
    const suffix = scale === 1 ? '' : `@${scale}x`;
    writeFileSync(`${OUTPUT_DIRECTORY}/${name}${suffix}.png`, image.asPng());
  }
}
