import sharp from 'sharp';

const [WIDTH, HEIGHT, BEZEL, GAP] = [412, 860, 8, 24];
const OUTER = {width: WIDTH + 2 * BEZEL, height: HEIGHT + 2 * BEZEL};

const slab = (width: number, height: number, radius: number) =>
  Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}" fill="#2B3845"/></svg>`,
  );

async function framed(screen: Buffer) {
  const input = await sharp(screen)
    .composite([{input: slab(WIDTH, HEIGHT, 22), blend: 'dest-in'}])
    .toBuffer();
  return sharp(slab(OUTER.width, OUTER.height, 22 + BEZEL))
    .composite([{input}])
    .png()
    .toBuffer();
}

/** Screens side by side, each in the outline of a phone. */
export async function saveStrip(screens: Buffer[], file: string) {
  const phones = await Promise.all(screens.map(framed));
  const step = OUTER.width + GAP;
  const width = phones.length * step - GAP;
  await sharp({
    create: {...OUTER, width, channels: 4, background: 'transparent'},
  })
    .composite(
      phones.map((input, index) => ({input, top: 0, left: index * step})),
    )
    .png({palette: true, dither: 0.3})
    .toFile(file);
}
