import supertest, { type Response } from 'supertest';
import { CSRF_FIELD_NAME } from '../../src/web/csrf';

const CSRF_TOKEN_PATTERN = new RegExp(`name="${CSRF_FIELD_NAME}" value="([^"]+)"`);

/** `html` omits `wbr` elements, so that an email address is one string. */
export type PageResponse = { status: number; headers: Record<string, string>; html: string; csrfToken?: string };

/** Like a browser, it keeps cookies and submits the CSRF token of the last form that it loaded. It follows no redirect. */
export type PageClient = {
  openPage: (path: string) => Promise<PageResponse>;
  submitForm: (path: string, fields?: Record<string, unknown>) => Promise<PageResponse>;
};

export function createPageClient(baseUrl: string): PageClient {
  const agent = supertest.agent(baseUrl);
  let csrfToken: string | undefined;

  function readPage({ status, headers, text }: Response): PageResponse {
    csrfToken = CSRF_TOKEN_PATTERN.exec(text)?.[1] ?? csrfToken;
    return { status, headers, html: text?.replaceAll('<wbr/>', ''), csrfToken };
  }

  async function submitForm(path: string, fields?: Record<string, unknown>): Promise<PageResponse> {
    const form = { [CSRF_FIELD_NAME]: csrfToken, ...fields };
    return readPage(await agent.post(path).type('form').send(form));
  }

  return { openPage: async path => readPage(await agent.get(path)), submitForm };
}
