import type { PropsWithChildren } from 'react';
import { SignOutHeader } from '../components/account/SignOutHeader';
import { RequestErrorState } from '../components/RequestErrorState';
import { Screen } from '../components/Screen';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { useGetCatalogQuery } from '../store/api/catalogApi';
import { useGetMeQuery } from '../store/api/meApi';

/** Renders `children` once the user, the team and the catalog are known, from the device or else the server. */
export function SignedInGate({ children }: PropsWithChildren) {
  const missingQuery = [useGetMeQuery(), useGetCatalogQuery()].find(query => !query.data);

  if (!missingQuery) {
    return children;
  }
  if (missingQuery.error) {
    return (
      <Screen header={<SignOutHeader />} isBannerHidden>
        <RequestErrorState query={missingQuery} />
      </Screen>
    );
  }
  return <LaunchScreen />;
}
