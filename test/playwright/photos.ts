import type {Page} from '@playwright/test';
import {Resvg} from '@resvg/resvg-js';
import {pressButton} from './app';

const drawSeascape = (skyColor: string): Buffer =>
  new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 120 90">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="${skyColor}"/><stop offset=".7" stop-color="#FFB088"/>
      </linearGradient>
      <rect width="120" height="90" fill="url(#sky)"/>
      <circle cx="66" cy="58" r="11" fill="#FFE2B8"/>
      <path d="M0 60q15-4 30 0t30 0 30 0 30 0V90H0z" fill="#1673BD"/>
      <path d="M0 72q20-5 40 0t40 0 40 0V90H0z" fill="#0A3F73"/>
    </svg>`,
  )
    .render()
    .asPng();

/** Adds one photo per colour from Cruise Detail. */
export const addPhotos = async (page: Page, skyColors: string[]) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  await (
    await fileChooser
  ).setFiles(
    skyColors.map(color => ({
      name: 'photo.png',
      mimeType: 'image/png',
      buffer: drawSeascape(color),
    })),
  );
  await page.getByLabel(`Photo 1 of ${skyColors.length}`).waitFor();
};
