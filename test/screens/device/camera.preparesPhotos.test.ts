import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import sharp from 'sharp';
import {camera} from '@/device/camera';

const mockFiles = new Map<string, Buffer>();

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker');
jest.mock('@bam.tech/react-native-image-resizer');
jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: async (path, encoding) => mockFiles.get(path)!.toString(encoding),
  unlink: async path => mockFiles.delete(path),
}));

// The resizer's documented behaviour for each of its arguments, on real pixels.
jest
  .mocked(ImageResizer.createResizedImage)
  .mockImplementation(
    async (
      uri,
      width,
      height,
      format,
      quality,
      rotation,
      _,
      keepMeta,
      options,
    ) => {
      const picture = sharp(mockFiles.get(uri))
        .autoOrient()
        .rotate(rotation)
        .resize(width, height, {
          fit: options?.mode === 'contain' ? 'inside' : 'outside',
          withoutEnlargement: options?.onlyScaleDown,
        })
        .toFormat(format.toLowerCase(), {quality});
      const path = `${uri}.resized`;
      mockFiles.set(
        path,
        await (keepMeta ? picture.keepExif() : picture).toBuffer(),
      );
      return {path};
    },
  );

const plain = (width: number, height: number, extra = {}) =>
  sharp({
    create: {width, height, channels: 3, background: 'grey', ...extra},
  }).jpeg({quality: 100});

function offer(...pictures: Buffer[]) {
  const assets = pictures.map((picture, index) => {
    mockFiles.set(`file:///${index}`, picture);
    return {uri: `file:///${index}`};
  });
  jest.mocked(launchCamera).mockResolvedValue({assets});
  jest.mocked(launchImageLibrary).mockResolvedValue({assets});
}

const inspect = ({dataUrl}) =>
  sharp(
    Buffer.from(dataUrl.replace('data:image/jpeg;base64,', ''), 'base64'),
  ).metadata();

beforeEach(() => mockFiles.clear());

test('a portrait photo with an EXIF rotation and a GPS tag comes out upright with no tag', async () => {
  offer(
    await plain(2000, 1500)
      .withMetadata({orientation: 6})
      .withExifMerge({
        IFD3: {GPSLatitude: '12/1 58/1 0/1', GPSLatitudeRef: 'N'},
      })
      .toBuffer(),
  );

  const [photo] = await camera.pick('camera', 1);

  const {format, width, height, exif} = await inspect(photo);
  expect({format, width, height, exif}).toEqual({
    format: 'jpeg',
    width: 960,
    height: 1280,
  });
  expect([...mockFiles.keys()]).toEqual([]);
});

test('a very detailed photo is squeezed under 900,000 characters', async () => {
  const noise = {type: 'gaussian', mean: 128, sigma: 60};
  offer(await plain(1280, 1280, {noise}).toBuffer());

  const [photo] = await camera.pick('library', 1);

  expect(photo.dataUrl.length).toBeLessThanOrEqual(900_000);
  expect(await inspect(photo)).toMatchObject({width: 1280});
});

test('a broken file spoils no other, a small one is not enlarged, and the limit holds', async () => {
  const small = await plain(300, 200).toBuffer();
  offer(Buffer.from('%PDF'), small, small);

  const picked = await camera.pick('library', 2);

  expect(picked).toHaveLength(2);
  expect(picked[0]).toEqual({fault: 'not_a_picture'});
  expect(await inspect(picked[1])).toMatchObject({width: 300, height: 200});
  expect(mockFiles.has('file:///1')).toBe(true);
});

test.each([
  [{didCancel: true}, []],
  [{errorCode: 'permission'}, [{fault: 'denied'}]],
  [{errorCode: 'camera_unavailable'}, [{fault: 'unavailable'}]],
  [{errorCode: 'others'}, [{fault: 'unavailable'}]],
])("the picker's %j gives %j", async (response, expected) => {
  jest.mocked(launchCamera).mockResolvedValue(response);
  expect(await camera.pick('camera', 1)).toEqual(expected);
});

test("only iOS needs Chowk's own camera permission", async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');
  jest.mocked(launchCamera).mockResolvedValue({didCancel: true});
  expect(await camera.pick('camera', 1)).toEqual(
    Platform.OS === 'ios' ? [{fault: 'denied'}] : [],
  );
});
