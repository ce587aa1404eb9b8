import { MAX_JSON_BODY_BYTES } from '@patiowright/core';
import express, { type Request } from 'express';
import type { ServerConfig } from '../config';

export const parseJsonBody = express.json({ limit: MAX_JSON_BODY_BYTES });

/** The origin of the links that the server issues. A caller controls the Host header, so production configures it. */
export function getPublicOrigin(config: ServerConfig, request: Request): string {
  return config.PUBLIC_ORIGIN ?? `${request.protocol}://${request.host}`;
}

export function getIpAddress(request: Request): string {
  // Express has no address once the caller has disconnected.
  return request.ip ?? 'disconnected';
}
