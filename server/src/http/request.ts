import { MAX_JSON_BODY_BYTES } from '@patiowright/core';
import express, { type Request } from 'express';

export const parseJsonBody = express.json({ limit: MAX_JSON_BODY_BYTES });

/** The origin under which the caller reached the server, such as `https://api.example.com`. */
export function getRequestOrigin(request: Request): string {
  return `${request.protocol}://${request.host}`;
}

export function getIpAddress(request: Request): string {
  // Express has no address once the caller has disconnected.
  return request.ip ?? 'disconnected';
}
