import {
  DELIVERY_SKU,
  type ClientFields,
  type CompanyFields,
  type QuoteDefaults,
  type QuoteSettings,
} from '@patiowright/core';

export type SampleDesign = {
  name: string;
  templateId: string;
  /** Whether the design has earlier versions. */
  hasHistory?: boolean;
  /** A design with settings also gets a quote. */
  quoteSettings?: Partial<QuoteSettings>;
};

export type SampleClient = Partial<ClientFields> & { name: string; designs: SampleDesign[] };

export const SAMPLE_COMPANY: CompanyFields = {
  name: 'Hill Country Outdoor Living',
  phone: '(512) 555-0142',
  email: 'office@example.com',
  website: 'www.example.com',
  address: '410 Quarry Road, Austin, TX 78745',
  licenseNumber: 'TX-204817',
  terms:
    'The deposit is due when this proposal is accepted, and the balance on installation. ' +
    'The price assumes a level slab with gas, power and water within 10 feet. Permits are not included.',
};

export const SAMPLE_QUOTE_DEFAULTS: QuoteDefaults = { markupPct: 15, taxPct: 8.25, depositPct: 50 };

const DELIVERY_AND_INSTALLATION = [
  { sku: DELIVERY_SKU, qty: 1 },
  { sku: 'ADD-INSTALLATION', qty: 1 },
];

export const HOMEOWNER_DESIGNS: SampleDesign[] = [
  { name: 'Grill by the deck', templateId: 'grill-station' },
  { name: 'Our patio corner', templateId: 'corner-nook', hasHistory: true },
];

export const PRO_CLIENTS: SampleClient[] = [
  {
    name: 'Maple Court townhouse',
    phone: '(512) 555-0119',
    siteAddress: '27 Maple Court, Round Rock, TX 78664',
    designs: [{ name: 'Griddle counter', templateId: 'griddle-counter' }],
  },
  {
    name: 'Riverbend residence',
    phone: '(512) 555-0163',
    email: 'riverbend@example.com',
    siteAddress: '902 Riverbend Drive, Georgetown, TX 78628',
    designs: [
      {
        name: 'Covered porch kitchen',
        templateId: 'chefs-wall',
        hasHistory: true,
        quoteSettings: { addOns: DELIVERY_AND_INSTALLATION },
      },
    ],
  },
];

// Home lists the newest design first, so the last entry leads.
export const PRO_PLUS_CLIENTS: SampleClient[] = [
  {
    name: 'Willow Creek clubhouse',
    email: 'willowcreek@example.com',
    notes: 'The board meets next month. Bring countertop samples to the site visit.',
    designs: [],
  },
  {
    name: 'Sunset Ridge ranch',
    phone: '(830) 555-0171',
    email: 'sunsetridge@example.com',
    siteAddress: '15 Sunset Ridge, Fredericksburg, TX 78624',
    designs: [
      { name: 'Pavilion kitchen', templateId: 'grand-pavilion', quoteSettings: { addOns: DELIVERY_AND_INSTALLATION } },
    ],
  },
  {
    name: 'Oak Hollow cottage',
    phone: '(512) 555-0108',
    siteAddress: '64 Oak Hollow Lane, Buda, TX 78610',
    designs: [
      { name: 'Side yard grill', templateId: 'grill-station', quoteSettings: { addOns: DELIVERY_AND_INSTALLATION } },
    ],
  },
  {
    name: 'Cedar Park pool house',
    phone: '(512) 555-0187',
    email: 'cedarpark@example.com',
    siteAddress: '3308 Juniper Trail, Cedar Park, TX 78613',
    designs: [
      { name: 'Poolside island', templateId: 'social-island', quoteSettings: { addOns: DELIVERY_AND_INSTALLATION } },
    ],
  },
  {
    name: 'Lakeview residence',
    phone: '(512) 555-0134',
    email: 'lakeview@example.com',
    siteAddress: '1820 Lakeview Terrace, Austin, TX 78734',
    notes: 'Access is through the side gate, which is 42 inches wide. The gas line ends at the northeast corner.',
    designs: [
      { name: 'Courtyard option', templateId: 'courtyard' },
      {
        name: 'Lakeside entertainer',
        templateId: 'entertainer',
        hasHistory: true,
        quoteSettings: {
          addOns: DELIVERY_AND_INSTALLATION,
          customLines: [
            { description: 'Concrete pad, 12 × 14 ft', qty: 1, unitCents: 210_000 },
            { description: 'Gas line trench, per foot', qty: 18, unitCents: 3200 },
          ],
        },
      },
    ],
  },
];
