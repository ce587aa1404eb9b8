import type { CookieOptions, Request } from 'express';
import { z } from 'zod';

export function getCookieOptions(request: Request): CookieOptions {
  return { httpOnly: true, sameSite: 'lax', secure: request.secure };
}

export function readCookie(request: Request, name: string): string | undefined {
  // cookie-parser turns a value that starts with "j:" into an object.
  return z.string().min(1).safeParse(request.cookies[name]).data;
}
