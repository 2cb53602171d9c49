/** An error that the API reports as `{ code, message }`. The app maps `code` to user-facing text. */
export class ApiError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = new.target.name;
    this.code = code;
  }
}

export class BadRequestError extends ApiError {
  statusCode = 400;
}

export class UnauthorizedError extends ApiError {
  statusCode = 401;
}

export class ForbiddenError extends ApiError {
  statusCode = 403;
}

export class NotFoundError extends ApiError {
  statusCode = 404;
}

export class ConflictError extends ApiError {
  statusCode = 409;
}

export class PayloadTooLargeError extends ApiError {
  statusCode = 413;
}

export class TooManyRequestsError extends ApiError {
  statusCode = 429;
}

export class ServiceUnavailableError extends ApiError {
  statusCode = 503;
}
