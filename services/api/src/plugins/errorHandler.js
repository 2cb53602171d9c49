import fastifyPlugin from 'fastify-plugin';
import { ApiError, NotFoundError } from '../errors.js';

/** Codes for the client errors that Fastify and its plugins raise. */
const CODES_BY_STATUS = {
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
  429: 'RATE_LIMITED',
};

function describeError(error) {
  const { statusCode, code, message } = error;
  if (error instanceof ApiError) return { statusCode, code, message };
  if (statusCode >= 400 && statusCode < 500) {
    return { statusCode, code: CODES_BY_STATUS[statusCode] ?? 'INVALID_REQUEST', message };
  }
  return { statusCode: 500, code: 'INTERNAL_ERROR', message: 'Internal server error' };
}

export function sendError(error, request, reply) {
  const { statusCode, code, message } = describeError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  return reply.status(statusCode).send({ code, message });
}

export default fastifyPlugin(async (app) => {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new NotFoundError('ROUTE_NOT_FOUND', `No route matches ${request.method} ${request.url}`);
  });
});
