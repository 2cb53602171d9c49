import { MAX_IMAGE_PIXELS, MAX_IMAGE_SIDE_PIXELS } from '@daystone/domain/community';
import sharp from 'sharp';
import { BadRequestError, PayloadTooLargeError } from '../errors.js';

// Uploads are untrusted, so no other decoder, such as SVG's, may see them. This is process-wide.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
});

function throwInvalidImage(cause) {
  throw new BadRequestError('IMAGE_INVALID', 'file is not a JPEG, PNG or WebP image', { cause });
}

/** Returns `{ jpeg, width, height }`: upright, reduced, and without any metadata. */
export async function convertImage(content) {
  if (content.length === 0) throwInvalidImage();

  // Reading the header decodes no pixels, so the limit can be reported with its own code.
  const image = sharp(content, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(throwInvalidImage);
  if (width * height > MAX_IMAGE_PIXELS) {
    const message = `Image of ${width}x${height} exceeds ${MAX_IMAGE_PIXELS} pixels`;
    throw new PayloadTooLargeError('IMAGE_TOO_LARGE', message);
  }

  const { data, info } = await image
    .autoOrient()
    .resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidImage);
  return { jpeg: data, width: info.width, height: info.height };
}
