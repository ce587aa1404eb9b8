import type { CompanyFields } from '@patiowright/core';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Content } from 'pdfmake/interfaces';
import type { MediaFile } from '../../media/media';
import { STATIC_DIRECTORY } from '../../paths';
import { encodeDataUrl } from './encodeDataUrl';
import { buildDetailLines, buildRule, CONTENT_WIDTH, SPACING } from './layout';
import { buildUserTitle } from './userText';

const COMPANY_LOGO_SIZE: [number, number] = [150, 34];
const MAX_LARGE_NAME_LENGTH = 60;
const WORDMARK_LOGO_SVG = readFileSync(join(STATIC_DIRECTORY, 'logo.svg'), 'utf8');
const WORDMARK_LOGO_SIZE = 17;
const COLUMN_WIDTH = (CONTENT_WIDTH - SPACING.large) / 2;

export function buildLetterhead(company: CompanyFields | null, logo: MediaFile | undefined): Content[] {
  const identity = company?.name || logo ? buildCompanyIdentity(company?.name, logo) : [buildWordmark()];
  return [
    {
      columns: [
        { stack: identity, width: COLUMN_WIDTH },
        { stack: company ? buildContactLines(company) : [], width: COLUMN_WIDTH, style: 'label', alignment: 'right' },
      ],
      columnGap: SPACING.large,
    },
    { ...buildRule(CONTENT_WIDTH), marginTop: SPACING.medium, marginBottom: SPACING.medium },
  ];
}

function buildCompanyIdentity(name: string | null | undefined, logo: MediaFile | undefined): Content[] {
  return [
    logo ? { image: encodeDataUrl(logo), fit: COMPANY_LOGO_SIZE, marginBottom: SPACING.small } : [],
    name
      ? { ...buildUserTitle(name), style: name.length > MAX_LARGE_NAME_LENGTH ? 'longCompanyName' : 'companyName' }
      : [],
  ];
}

function buildWordmark(): Content {
  return {
    columns: [
      { svg: WORDMARK_LOGO_SVG, width: WORDMARK_LOGO_SIZE, height: WORDMARK_LOGO_SIZE },
      { text: 'Patiowright', font: 'Bricolage', style: 'companyName' },
    ],
    columnGap: SPACING.small,
  };
}

function buildContactLines({ address, phone, email, website, licenseNumber }: CompanyFields): Content[] {
  const phoneAndEmail = [phone, email].filter(Boolean).join(' · ');
  return buildDetailLines([address, phoneAndEmail, website, licenseNumber && `License ${licenseNumber}`]);
}
