import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {asDataUrl} from '../../dev/steps/photos';
import {customer, picture} from '../support/people';
import {refusalOf} from '../support/refusal';
import {inWorld} from '../support/world';

const inspect = ({dataUrl}) =>
  sharp(Buffer.from(dataUrl.split(',')[1], 'base64')).metadata();

test(
  'a portrait photo with an EXIF rotation and a GPS tag is stored upright, untagged and for good',
  inWorld(async world => {
    const person = await customer(world);
    const tagged = picture(2000, 1500)
      .withMetadata({orientation: 6})
      .withExifMerge({IFD3: {GPSLatitude: '12/1 58/1 0/1'}});
    const upload = {
      photoKey: randomUUID(),
      purpose: 'car',
      dataUrl: asDataUrl(await tagged.toBuffer()),
    };
    expect(await inspect(upload)).toHaveProperty('exif');
    await person.call('uploadPhoto', upload);
    await person.call('uploadPhoto', {
      ...upload,
      dataUrl: asDataUrl(await picture().toBuffer()),
    });

    const stored = await inspect(await world.read(`photos/${upload.photoKey}`));
    expect([stored.width, stored.height, stored.exif]).toEqual([
      960,
      1280,
      undefined,
    ]);
    expect(
      await inspect(await world.read(`thumbnails/${upload.photoKey}`)),
    ).toMatchObject({width: 300, height: 400});
  }),
);

test(
  'what is no JPEG, or too large, is refused',
  inWorld(async world => {
    const person = await customer(world);
    const upload = dataUrl =>
      refusalOf(
        person.call('uploadPhoto', {
          photoKey: randomUUID(),
          purpose: 'id',
          dataUrl,
        }),
      );
    expect(
      await upload(
        asDataUrl(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')),
      ),
    ).toMatch(/not a picture/);
    expect(await upload('data:image/jpeg;base64,/9j/cut+short')).toMatch(
      /not a picture/,
    );
    expect(await upload('x'.repeat(900_001))).toMatch(/too large/);
    expect(await world.list('photos')).toEqual([]);
  }),
);
