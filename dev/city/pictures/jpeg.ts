import {memoize} from 'es-toolkit';
import sharp from 'sharp';

/** Develops a drawing: the inside of an SVG that is 960 wide and 640 high. */
export const toJpeg = memoize((drawing: string): Promise<Buffer> => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="640">${drawing}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 88}).toBuffer();
});
