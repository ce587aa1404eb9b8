import { MAX_JSON_BODY_BYTES } from '@patiowright/core';
import type { Request, Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import { ApiError, InvalidRequestError } from '../http/ApiError';

const MAX_TEXT_FIELD_COUNT = 10;

type UploadOptions = { fieldNames: string[]; maxFileBytes: number };

function getFile({ files }: Request, fieldName: string): Express.Multer.File {
  const file = Array.isArray(files) ? undefined : files?.[fieldName]?.[0];
  if (!file) {
    throw new InvalidRequestError(`Request must be multipart with a file in the field ${fieldName}`);
  }
  return file;
}

/** Refuses a body that cannot fit the limits before any of it is read, which could take minutes on a phone. */
function assertContentLength(request: Request, { fieldNames, maxFileBytes }: UploadOptions): void {
  const maxBodyBytes = fieldNames.length * maxFileBytes + MAX_TEXT_FIELD_COUNT * MAX_JSON_BODY_BYTES;
  const bodyBytes = Number(request.get('Content-Length'));
  if (bodyBytes > maxBodyBytes) {
    throw new ApiError({ code: 'payloadTooLarge' }, `Content-Length ${bodyBytes} exceeds ${maxBodyBytes} bytes`);
  }
}

/**
 * Reads a multipart body into memory, so call it after the role and plan checks. Returns one file for each of
 * `fieldNames`, in order, and leaves the text fields in `request.body`.
 */
export async function receiveFiles(
  request: Request,
  response: Response,
  { fieldNames, maxFileBytes }: UploadOptions,
): Promise<Express.Multer.File[]> {
  assertContentLength(request, { fieldNames, maxFileBytes });
  const parseMultipartBody = multer({
    storage: multer.memoryStorage(),
    limits: { fileSize: maxFileBytes, fields: MAX_TEXT_FIELD_COUNT, fieldSize: MAX_JSON_BODY_BYTES },
  }).fields(fieldNames.map(name => ({ name, maxCount: 1 })));

  try {
    await promisify(parseMultipartBody)(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError({ code: 'payloadTooLarge' }, `File ${error.field} exceeds ${maxFileBytes} bytes`);
    }
    throw new InvalidRequestError(`Malformed multipart body: ${String(error)}`);
  }
  return fieldNames.map(name => getFile(request, name));
}
