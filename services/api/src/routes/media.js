import { MAX_IMAGE_BYTES } from '@daystone/domain/community';
import multipart from '@fastify/multipart';
import { BadRequestError, PayloadTooLargeError } from '../errors.js';
import { buildObjectSchema, uuidSchema } from '../schemas/common.js';
import { openImageStream, storeImage } from '../services/media.js';

const CACHE_HEADERS = {
  'cache-control': 'private, max-age=86400, immutable',
  vary: 'Authorization',
};

const binarySchema = { type: 'string', format: 'binary' };

/** The parser reports a malformed body with plain errors, which would otherwise become a 500. */
async function readUploadedFile(request) {
  try {
    const part = await request.file();
    return await part.toBuffer();
  } catch (cause) {
    if (cause instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new PayloadTooLargeError('IMAGE_TOO_LARGE', `file exceeds ${MAX_IMAGE_BYTES} bytes`);
    }
    const message = 'body must be multipart/form-data with one file and no other part';
    throw new BadRequestError('INVALID_REQUEST', message, { cause });
  }
}

export default async function registerMediaRoutes(app) {
  const mediaDirectory = app.config.MEDIA_DIRECTORY;
  await app.register(multipart, { limits: { fileSize: MAX_IMAGE_BYTES, parts: 1 } });

  app.post('/media', {
    config: {
      documentedSchema: {
        consumes: ['multipart/form-data'],
        body: buildObjectSchema({ file: binarySchema }),
      },
    },
    schema: {
      operationId: 'uploadImage',
      summary: 'Upload a JPEG, PNG or WebP image for a post',
      response: { 200: buildObjectSchema({ imageKey: uuidSchema }) },
    },
    async handler(request) {
      const content = await readUploadedFile(request);
      return {
        imageKey: await storeImage(app.db, { user: request.user, content, mediaDirectory }),
      };
    },
  });

  app.get('/media/:key', {
    config: {
      documentedSchema: {
        response: { 200: { content: { 'image/jpeg': { schema: binarySchema } } } },
      },
    },
    schema: {
      operationId: 'getImage',
      summary: 'Read the image of a visible post',
      params: buildObjectSchema({ key: uuidSchema }),
    },
    async handler({ user, params }, reply) {
      const stream = await openImageStream(app.db, { viewer: user, ...params, mediaDirectory });
      return reply.type('image/jpeg').headers(CACHE_HEADERS).send(stream);
    },
  });
}
