/** Redraws every icon, the launch screen's mark and the map's markers. */
import {mkdirSync, readFileSync} from 'node:fs';
import {dirname} from 'node:path';
import sharp from 'sharp';
import {palettes} from '@/shared/theme/palette';

const {header, go, info, ink} = palettes.light;
const MARK = readFileSync('assets/mark.svg', 'utf8');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Chowk/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const SCALES = {'': 1, '@2x': 2, '@3x': 3};

// Every drawing is on a square of 100.
function mark(size: number): string {
  const at = (100 - size) / 2;
  return MARK.replace(
    '<svg',
    `<svg x="${at}" y="${at}" width="${size}" height="${size}"`,
  );
}

const MARKERS = {
  pickup: `<circle cx="50" cy="50" r="27" fill="${go}" stroke="white" stroke-width="7"/><circle cx="50" cy="50" r="9" fill="white"/>`,
  dropoff: `<path d="M50 96C38 78 17 61 17 37a33 33 0 0 1 66 0c0 24-21 41-33 59Z" fill="${header}" stroke="white" stroke-width="6" stroke-linejoin="round"/><path d="M40 27h20v20H40Z" fill="white"/>`,
  me: `<circle cx="50" cy="50" r="44" fill="${info}" opacity=".25"/><circle cx="50" cy="50" r="20" fill="${info}" stroke="white" stroke-width="7"/>`,
  vehicle: `<circle cx="50" cy="50" r="44" fill="${ink}" stroke="white" stroke-width="7"/><path d="M50 24 69 70 50 60 31 70Z" fill="white"/>`,
};

async function draw(file: string, pixels: number, art: string, opaque = false) {
  const picture = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${art}</svg>`,
    ),
  );
  mkdirSync(dirname(file), {recursive: true});
  await picture.flatten(opaque && {background: header}).toFile(file);
}

async function drawAll() {
  const tile = `<rect x="6" y="6" width="88" height="88" rx="20" fill="${header}"/>`;
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const mipmap = `${ANDROID}/mipmap-${density}`;
    const drawable = `${ANDROID}/drawable-${density}`;
    await draw(`${mipmap}/ic_launcher.png`, 48 * scale, tile + mark(58));
    // Android shows at most the middle two thirds of these two.
    await draw(`${mipmap}/ic_launcher_foreground.png`, 108 * scale, mark(46));
    await draw(`${drawable}/launch_mark.png`, 288 * scale, mark(39));
    await draw(`${drawable}/ic_notification.png`, 24 * scale, mark(92));
  }

  // The App Store refuses an icon with an alpha channel.
  await draw(`${IOS}/AppIcon.appiconset/icon.png`, 1024, mark(68), true);
  for (const [suffix, scale] of Object.entries(SCALES)) {
    const launchMark = `${IOS}/LaunchMark.imageset/mark${suffix}.png`;
    await draw(launchMark, 112 * scale, mark(100));
    for (const [name, art] of Object.entries(MARKERS)) {
      await draw(`src/device/map/images/${name}${suffix}.png`, 40 * scale, art);
    }
  }
}

void drawAll();
