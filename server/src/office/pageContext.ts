import { createContext, use } from 'react';
import type { OfficeNotice } from './notices';

/** What any part of a signed-in page can need from its request. */
type OfficePageValues = {
  staffEmail: string;
  timeZone: string;
  openReportCount: number;
  notice: OfficeNotice | undefined;
  getImageUrl: (mediaId: string) => string;
};

export const OfficePageContext = createContext<OfficePageValues | undefined>(undefined);

export function useOfficePage(): OfficePageValues {
  const values = use(OfficePageContext);
  if (!values) {
    throw new Error('useOfficePage requires a page that sendOfficePage renders');
  }
  return values;
}
