// Renders the app icons, launch screens and widget backgrounds from the ocean scene.
import type {Buffer} from 'node:buffer';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {Resvg} from '@resvg/resvg-js';
import {PNG} from 'pngjs';

/** x, y, width and height, in the coordinates of the 358 × 214 scene. */
type ViewBox = [number, number, number, number];

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_APP_IMAGES = 'ios/Wakeline/Images.xcassets';
const IOS_WIDGET_IMAGES = 'ios/WakelineWidget/Assets.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const ICON_BOX: ViewBox = [166, 20, 190, 190];
// Launchers show only the central two thirds of an adaptive icon.
const ADAPTIVE_ICON_BOX: ViewBox = [111, -22, 300, 300];
const LAUNCH_BOX: ViewBox = [146, -200, 230, 498];
const SMALL_WIDGET_BOX: ViewBox = [96, -48, 262, 262];
const MEDIUM_WIDGET_BOX: ViewBox = [-20, 34, 384, 180];

const sceneElements = readFileSync(
  'assets/artwork/ocean-scene.svg',
  'utf8',
).replace(/<\/?svg[^>]*>/g, '');

// The sky and the sea continue past the scene's edges, so any view box is covered.
const scene = `
  <rect x="-200" y="-300" width="800" height="400" fill="#0A2F5C"/>
  <rect x="-200" width="800" height="214" fill="url(#sky)"/>
  ${sceneElements}
  <rect x="-200" y="200" width="800" height="300" fill="#0A3F73"/>`;
const ship = `<defs>${sceneElements}</defs><use href="#ship"/>`;
const wordmark = `<text x="261" y="-24" text-anchor="middle" font-family="Fraunces" font-weight="600" font-size="30" fill="#fff">Wakeline</text>`;

const renderPng = (elements: string, viewBox: ViewBox, width: number) =>
  new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}">${elements}</svg>`,
    {
      fitTo: {mode: 'width', value: width},
      font: {
        fontFiles: ['assets/fonts/Fraunces-SemiBold.ttf'],
        loadSystemFonts: false,
      },
    },
  )
    .render()
    .asPng();

/** The App Store rejects an icon that has an alpha channel. */
const removeAlphaChannel = (png: Buffer) =>
  PNG.sync.write(PNG.sync.read(png), {colorType: 2});

const writeImage = (png: Buffer, ...paths: string[]) => {
  for (const path of paths) {
    mkdirSync(dirname(path), {recursive: true});
    writeFileSync(path, png);
  }
};

writeImage(
  removeAlphaChannel(renderPng(scene, ICON_BOX, 1024)),
  `${IOS_APP_IMAGES}/AppIcon.appiconset/icon.png`,
);
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
  writeImage(renderPng(scene, ICON_BOX, 48 * scale), `${prefix}.png`);
  writeImage(
    renderPng(
      `<style>#ship {display: none}</style>${scene}`,
      ADAPTIVE_ICON_BOX,
      108 * scale,
    ),
    `${prefix}_background.png`,
  );
  writeImage(
    renderPng(ship, ADAPTIVE_ICON_BOX, 108 * scale),
    `${prefix}_foreground.png`,
  );
}
writeImage(
  renderPng(scene + wordmark, LAUNCH_BOX, 1170),
  `${IOS_APP_IMAGES}/LaunchScene.imageset/scene.png`,
  `${ANDROID_RESOURCES}/drawable-nodpi/launch_scene.png`,
);
// WidgetKit refuses images much larger than the widget's size in pixels.
writeImage(
  renderPng(scene, SMALL_WIDGET_BOX, 400),
  `${IOS_WIDGET_IMAGES}/SceneSmall.imageset/scene.png`,
  `${ANDROID_RESOURCES}/drawable-nodpi/widget_scene_small.png`,
);
writeImage(
  renderPng(scene, MEDIUM_WIDGET_BOX, 832),
  `${IOS_WIDGET_IMAGES}/SceneMedium.imageset/scene.png`,
  `${ANDROID_RESOURCES}/drawable-nodpi/widget_scene_medium.png`,
);
