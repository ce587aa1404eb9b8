import type { Response } from 'express';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { CsrfTokenContext, findCsrfToken } from './csrf';

export function sendPage(response: Response, page: ReactElement): void {
  const markup = renderToStaticMarkup(<CsrfTokenContext value={findCsrfToken(response.req)}>{page}</CsrfTokenContext>);
  response.type('html').send(`<!doctype html>${markup}`);
}
