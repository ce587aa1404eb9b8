import { DEFAULT_QUOTE_SETTINGS } from '@patiowright/core';
import {
  buildDesignRequest,
  buildOrderRequest,
  buildQuoteRequest,
  buildRenderForm,
  buildVersionRequest,
  createUniqueEmail,
  getDesign,
} from '../../../../dev/apiClient';
import { buildUploadForm, createImage } from '../images';
import { insertPathParameters, type Route } from './routes';
import type { TeamFixture } from './teamFixture';

type BuildBody = (fixture: TeamFixture) => object | Promise<object>;

export type SampleRequest = { path: string; query: string; body?: object };

const QUOTE_DEFAULTS = { markupPct: 10, taxPct: 8, depositPct: 50 };
const CUSTOM_LINE = { description: 'Gas line', qty: 1, unitCents: 45_000 };
const CLIENT_FIELDS = { name: 'Lakeview residence', phone: '', email: '', siteAddress: '', notes: '' };

const buildImageForm = async () => buildUploadForm(await createImage().toBuffer());
const buildReport = () => ({ id: crypto.randomUUID(), reason: 'other', comment: '' });

/** A well-formed body for each route that reads JSON. */
const JSON_BODIES: Record<string, BuildBody> = {
  'POST /v1/auth/codes': () => ({ email: createUniqueEmail() }),
  'POST /v1/auth/sessions': () => ({ email: createUniqueEmail(), code: '123456' }),
  'POST /v1/auth/sessions/refresh': () => ({ refreshToken: 'token' }),
  'PATCH /v1/me': () => ({ displayName: 'Pro tester', accountType: 'contractor' }),
  'PUT /v1/me/device-token': () => ({ token: 'token' }),

  'PATCH /v1/team': () => ({ name: 'Hill Country Outdoor' }),
  'PATCH /v1/team/members/:userId': () => ({ role: 'member' }),
  'POST /v1/team/invitations': () => ({ email: createUniqueEmail(), role: 'member' }),
  'POST /v1/team/billing/purchases': () => ({ store: 'appStore', proof: 'proof' }),
  'PUT /v1/team/company-profile': () => ({ name: '', website: '', address: '', licenseNumber: '', terms: '' }),
  'PUT /v1/team/quote-defaults': () => QUOTE_DEFAULTS,

  'POST /v1/clients': () => ({ id: crypto.randomUUID(), ...CLIENT_FIELDS }),
  'PATCH /v1/clients/:clientId': () => CLIENT_FIELDS,

  'POST /v1/designs': ({ parameters }) => buildDesignRequest({ clientId: parameters.clientId }),
  'PATCH /v1/designs/:designId': ({ parameters }) => ({ name: 'Poolside bar', clientId: parameters.clientId }),
  'POST /v1/designs/:designId/versions': async ({ admin, parameters }) =>
    buildVersionRequest(await getDesign(admin, parameters.designId), { note: 'Wider' }),
  'PUT /v1/designs/:designId/quote-settings': () => ({
    ...DEFAULT_QUOTE_SETTINGS,
    fixedDepositCents: 100_000,
    customLines: [CUSTOM_LINE],
  }),
  'PATCH /v1/designs/:designId/quote-settings': () => ({ ...QUOTE_DEFAULTS, customLines: { gasLine: CUSTOM_LINE } }),

  'POST /v1/quotes': ({ admin, parameters }) => buildQuoteRequest(admin, parameters.designId),
  'POST /v1/orders': ({ parameters }) => buildOrderRequest(parameters.quoteId),

  'POST /v1/ask': () => ({ text: 'make it a foot longer', spec: buildDesignRequest().spec }),
  'POST /v1/ask/reports': () => ({ ...buildReport(), requestText: 'add a sink', replyText: '' }),
  'POST /v1/renders/:renderId/reports': buildReport,
};

const MULTIPART_BODIES: Partial<Record<string, BuildBody>> = {
  'PUT /v1/team/company-profile/logo': buildImageForm,
  'PUT /v1/designs/:designId/versions/:version/thumbnail': buildImageForm,
  'POST /v1/renders': async ({ parameters }) => {
    const image = await createImage().toBuffer();
    return buildRenderForm({ designId: parameters.designId, photo: image, overlay: image });
  },
};

export function hasJsonBody(route: Route): boolean {
  return route.name in JSON_BODIES;
}

/** Builds a request for the resources of `fixture`. Its query has every id, because lists take ids as filters. */
export async function buildSampleRequest(route: Route, fixture: TeamFixture): Promise<SampleRequest> {
  const buildBody = hasJsonBody(route) ? JSON_BODIES[route.name] : MULTIPART_BODIES[route.name];
  return {
    path: insertPathParameters(route, fixture.parameters),
    query: `?${new URLSearchParams(fixture.parameters)}`,
    body: await buildBody?.(fixture),
  };
}
