import {
  createDesignSpec,
  DEFAULT_QUOTE_SETTINGS,
  formatMoney,
  moneyTextSchema,
  priceDesign,
  type CompanyFields,
  type Quote,
  type QuoteSettings,
  type QuoteSnapshot,
} from '@patiowright/core';
import { FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { LONG_NAME } from '../../../dev/screenshots/longName';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { renderQuotePdf } from '../../src/documents/pdf/quotePdf';
import { createImage } from '../support/images';
import { readPdf, type PdfContent } from '../support/pdf';

const LETTER_PAGE_WIDTH = 612;
const CLIENT = { id: 'client-1', name: 'Lakeview residence', phone: null, email: null, siteAddress: '18 Cedar Court' };
const COMPANY = {
  name: 'Hill Country Outdoor',
  phone: '(512) 555-0142',
  email: 'office@example.com',
  website: 'www.example.com',
  address: '410 Quarry Road',
  licenseNumber: 'TX-448120',
  terms: 'The balance is due on delivery.',
} satisfies CompanyFields;

function buildQuote(settingsOverrides: Partial<QuoteSettings> = {}, overrides: Partial<QuoteSnapshot> = {}): Quote {
  const { spec = createDesignSpec('island') } = overrides;
  const settings = { ...DEFAULT_QUOTE_SETTINGS, ...settingsOverrides };
  const price = priceDesign(spec, STARTER_CATALOG, settings);
  const snapshot = { designName: 'Lakeview patio', spec, catalog: STARTER_CATALOG, settings, price };
  return {
    ...price.totals,
    id: 'quote-1',
    number: 12,
    designId: 'design-1',
    version: 4,
    timeZone: 'America/Los_Angeles',
    createdAt: '2027-01-08T02:30:00Z',
    expiresAt: '2027-02-07T02:30:00Z',
    snapshot: { ...snapshot, client: CLIENT, company: COMPANY, ...overrides },
  };
}

async function renderQuote(quote: Quote): Promise<PdfContent> {
  const { content } = await renderQuotePdf(quote, {});
  return readPdf(content);
}

test('a kitchen without seating has no note about stools', async () => {
  const { text } = await renderQuote(buildQuote({}, { spec: createDesignSpec('straight') }));

  expect(text).not.toContain('Stools');
});

describe('a furnished kitchen with markup', () => {
  const discount = { description: 'Spring discount', qty: 1, unitCents: -33_333 };
  const quote = buildQuote({ markupPct: 17.375, taxPct: 8.25, customLines: [discount] }, { spec: FURNISHED_L_SPEC });
  let text: string;

  beforeAll(async () => {
    ({ text } = await renderQuote(quote));
  });

  test.each([
    ...Object.values(COMPANY),
    'Lakeview residence 18 Cedar Court',
    'Countertop Black pearl granite',
    `Total ${formatMoney(quote.totalCents)}`,
    `Deposit (50%) ${formatMoney(quote.depositCents)}`,
    `Balance ${formatMoney(quote.totalCents - quote.depositCents)}`,
    'Stools are not included.',
    'Signature',
    'Left section',
    'Cut-out schedule',
  ])('prints "%s"', expectedText => {
    expect(text).toContain(expectedText);
  });

  test('prints lines that add up to the subtotal', () => {
    const amounts = text.slice(text.indexOf('Pricing'), text.indexOf('Subtotal')).match(/-?\$[\d,.]+/g) ?? [];
    const sumCents = [...amounts].reduce((totalCents, amount) => totalCents + moneyTextSchema.parse(amount), 0);

    expect(text).toContain(`Subtotal ${formatMoney(sumCents)}`);
  });

  test('does not print the markup', () => {
    expect(text).not.toMatch(/markup|17\.375/i);
  });

  test('prints no cost', () => {
    const { lines, manufacturerTotalCents } = quote.snapshot.price;
    const costsCents = [
      quote.lineSumCents,
      manufacturerTotalCents,
      ...lines.flatMap(line => [line.costCents, line.unitCents]),
    ];

    expect(costsCents.map(formatMoney).filter(cost => text.includes(cost))).toEqual([]);
  });
});

test('rounds two lines of 2.5 × $85.33 to $213.33 each', async () => {
  const line = { description: 'Labor', qty: 2.5, unitCents: 8533 };

  const { text } = await renderQuote(buildQuote({ customLines: [line, line] }));

  expect(text).toContain('Labor 2.5 $213.33 Labor 2.5 $213.33');
});

test('dates a quote made at 18:30 in Los Angeles in that time zone', async () => {
  const { text } = await renderQuote(buildQuote());

  expect(text).toContain('Quote 12 Jan 7, 2027 Valid until Feb 6, 2027');
});

test('wraps a 120-character word within the page', async () => {
  const word = 'W'.repeat(120);

  const { text, maxTextX } = await renderQuote(
    buildQuote({ customLines: [{ description: word, qty: 1, unitCents: 100 }] }),
  );

  expect(text.replaceAll(' ', '')).toContain(`${word}1$1.00`);
  expect(maxTextX).toBeLessThan(LETTER_PAGE_WIDTH);
});

test.each(['Nguyễn Thị Ánh', 'Ольга Петрова', '王小明', '山田さくら', '김민준', 'สมชาย'])(
  'prints the client name %s',
  async name => {
    const { text } = await renderQuote(buildQuote({}, { client: { ...CLIENT, name } }));

    expect(text).toContain(`Prepared for ${name}`);
  },
);

test.each([
  ['design name', { designName: LONG_NAME }],
  ['company name', { company: { ...COMPANY, name: LONG_NAME } }],
  ['client name and address', { client: { ...CLIENT, name: LONG_NAME, siteAddress: `${LONG_NAME}\n${LONG_NAME}` } }],
])('keeps the price on the cover with a long %s', async (_description, overrides) => {
  const image = { contentType: 'image/jpeg', content: await createImage().jpeg().toBuffer() };

  const { content } = await renderQuotePdf(buildQuote({}, overrides), { logo: image, thumbnail: image });

  expect((await readPdf(content)).pageTexts[0]).toContain('Deposit to start');
});

test('shows a section’s front on a cover without a picture', async () => {
  const { pageTexts } = await renderQuote(buildQuote({}, { spec: FURNISHED_L_SPEC }));

  expect(pageTexts[0]).toMatch(/section, from the front/);
});

test('prints all of 200 custom lines', async () => {
  const customLines = Array.from({ length: 200 }, () => ({ description: 'Paver', qty: 1, unitCents: 100 }));

  const { text } = await renderQuote(buildQuote({ customLines }));

  expect(text.match(/Paver 1 \$1\.00/g)).toHaveLength(200);
});

test('prints terms that are longer than a page', async () => {
  const { text } = await renderQuote(buildQuote({}, { company: { ...COMPANY, terms: 'Clause.\n'.repeat(100) } }));

  expect(text.match(/Clause\./g)).toHaveLength(100);
});

test('prints a fixed deposit without a percent', async () => {
  const { text } = await renderQuote(buildQuote({ fixedDepositCents: 100_000 }));

  expect(text).toContain('Deposit $1,000.00');
});
