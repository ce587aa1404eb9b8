import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SummaryListSkeleton } from '../../components/SummaryListSkeleton';
import type { ScreenProps } from '../../navigation/routes';
import { useGetCompanyProfileQuery } from '../../store/api/companyProfileApi';
import { CompanyProfileForm } from './CompanyProfileForm';

const LETTERHEAD_HEIGHT = 256;

export function CompanyProfileScreen({ navigation }: ScreenProps<'CompanyProfile'>) {
  const query = useGetCompanyProfileQuery();
  const header = (
    <ScreenHeader title="Company profile" subtitle="Used for your new quotes" onBack={navigation.goBack} />
  );

  if (!query.data) {
    const skeleton = <SummaryListSkeleton label="Loading the company profile" summaryHeight={LETTERHEAD_HEIGHT} />;
    return <QueryPlaceholder header={header} skeleton={skeleton} query={query} />;
  }
  return <CompanyProfileForm header={header} profile={query.data} />;
}
