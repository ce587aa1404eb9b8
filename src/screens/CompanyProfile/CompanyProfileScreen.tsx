import { ListSkeleton } from '../../components/ListSkeleton';
import { RequestErrorState } from '../../components/RequestErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import type { ScreenProps } from '../../navigation/routes';
import { useGetCompanyProfileQuery } from '../../store/api/companyProfileApi';
import { CompanyProfileForm } from './CompanyProfileForm';

export function CompanyProfileScreen({ navigation }: ScreenProps<'CompanyProfile'>) {
  const query = useGetCompanyProfileQuery();
  const header = (
    <ScreenHeader title="Company profile" subtitle="Used for your new quotes" onBack={navigation.goBack} />
  );

  if (query.data) {
    return <CompanyProfileForm header={header} profile={query.data} />;
  }
  return (
    <Screen header={header}>
      {query.error ? (
        <RequestErrorState query={query} />
      ) : (
        <ScrollBody>
          <ListSkeleton label="Loading the company profile" />
        </ScrollBody>
      )}
    </Screen>
  );
}
