import { fitImageSize } from '@daystone/domain/community';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.9;

/**
 * Resolves to the `{ uri, width, height }` of a reduced JPEG copy. The iOS picker returns HEIC, which
 * the server cannot decode, and 48 megapixels as JPEG can exceed the upload limit.
 */
export async function convertPhoto(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker can report a size of 0, so the size is read from the decoded image.
  const original = await context.renderAsync();
  const reduced = await context.resize(fitImageSize(original)).renderAsync();
  const result = await reduced.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // Garbage collection would keep the native bitmaps, about 200 MB at 48 megapixels, much longer.
  for (const nativeObject of [context, original, reduced]) nativeObject.release();
  return result;
}
