import { sanitizeText } from '@daystone/domain/text';
import { mapValues } from 'es-toolkit';
import fastifyPlugin from 'fastify-plugin';
import { BadRequestError } from '../errors.js';
import { compileJsonValidator, compileUrlValidator } from '../schemas/validators.js';

const MAX_JSON_DEPTH = 16;

function sanitizeStrings(value, depth = 0) {
  if (typeof value === 'string') return sanitizeText(value);
  if (value === null || typeof value !== 'object') return value;
  if (depth >= MAX_JSON_DEPTH) {
    throw new BadRequestError('INVALID_REQUEST', `body exceeds ${MAX_JSON_DEPTH} nesting levels`);
  }
  const sanitizeChild = (child) => sanitizeStrings(child, depth + 1);
  return Array.isArray(value) ? value.map(sanitizeChild) : mapValues(value, sanitizeChild);
}

export default fastifyPlugin(async (app) => {
  app.setValidatorCompiler(({ schema, httpPart }) =>
    httpPart === 'body' ? compileJsonValidator(schema) : compileUrlValidator(schema),
  );

  app.addHook('preValidation', async (request) => {
    request.body = sanitizeStrings(request.body);
    request.query = sanitizeStrings(request.query);
    request.params = sanitizeStrings(request.params);
  });
});
