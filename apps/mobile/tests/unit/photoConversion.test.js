import { ImageManipulator } from 'expo-image-manipulator';
import { convertPhoto } from '../../src/services/photoConversion';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createManipulatorContext(size) {
  const image = {
    ...size,
    saveAsync: async ({ format }) => ({ uri: `file:///copy.${format}`, ...size }),
    release() {},
  };
  return { renderAsync: async () => image, resize: createManipulatorContext, release() {} };
}

test('converts a 48-megapixel HEIC photo to a JPEG of 1,600 pixels', async () => {
  ImageManipulator.manipulate.mockReturnValue(
    createManipulatorContext({ width: 8064, height: 6048 }),
  );

  const photo = await convertPhoto('file:///photo.heic');

  expect(photo).toEqual({ uri: 'file:///copy.jpeg', width: 1600, height: 1200 });
});
