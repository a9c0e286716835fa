import type { NextFunction, Request, Response } from 'express';
import type { ErrorCode } from './types';

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

function convertToApiError(error: Error & { status?: number }): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express's body parsers set `status`.
  if (error.status === 413) {
    return new ApiError(413, 'bodyTooLarge', error.message);
  }
  if (error.status === 400) {
    return new ApiError(422, 'validationFailed', error.message);
  }
  console.error(error);
  return new ApiError(500, 'internalError', error.message);
}

export function sendErrorResponse(
  error: Error,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const { status, code, message } = convertToApiError(error);
  response.status(status).json({ code, message });
}
