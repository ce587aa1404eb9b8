import { version } from '../../../package.json';
import { ListGroup } from '../../components/ListGroup';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { TwoColumnScreen } from '../../components/TwoColumnScreen';
import { useRefresh } from '../../hooks/useRefresh';
import { CurrentPlanCard } from './CurrentPlanCard';
import { DeleteAccountRow } from './DeleteAccountRow';
import { PrivacySection } from './PrivacySection';
import { ProfileCard } from './ProfileCard';
import { ReceivedInvitations } from './ReceivedInvitations';
import { SignOutRow } from './SignOutRow';
import { WorkSection } from './WorkSection';

export function AccountScreen() {
  const refreshAccount = useRefresh(['Me', 'Invitation']);
  return (
    <TwoColumnScreen
      header={<TabHeader title="Account" />}
      isFullWidth
      onRefresh={refreshAccount}
      first={
        <>
          <ProfileCard />
          <ReceivedInvitations />
          <CurrentPlanCard />
          <WorkSection />
        </>
      }
      second={
        <>
          <PrivacySection />
          <ListGroup>
            <SignOutRow />
            <DeleteAccountRow />
          </ListGroup>
          <Text variant="caption" color="textSecondary" align="center">
            Patiowright {version}
          </Text>
        </>
      }
    />
  );
}
