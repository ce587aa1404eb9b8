import { version } from '../../../package.json';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { useLegalPages } from '../../hooks/useLegalPages';
import { useRefresh } from '../../hooks/useRefresh';
import { AiConsentRow } from './AiConsentRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { PlanCard } from './PlanCard';
import { ProfileCard } from './ProfileCard';
import { ReceivedInvitations } from './ReceivedInvitations';
import { SignOutRow } from './SignOutRow';
import { WorkSection } from './WorkSection';

export function AccountScreen() {
  const refreshAccount = useRefresh(['Me', 'Invitation']);
  const { openTerms, openPrivacyPolicy } = useLegalPages();

  return (
    <Screen header={<TabHeader title="Account" />}>
      <ScrollBody onRefresh={refreshAccount}>
        <ProfileCard />
        <ReceivedInvitations />
        <PlanCard />
        <WorkSection />
        <ListSection title="Privacy and terms">
          <AiConsentRow />
          <ListRow
            role="link"
            title="Privacy Policy"
            icon="shield-check-outline"
            trailingIcon="arrow-top-right"
            onPress={openPrivacyPolicy}
          />
          <ListRow
            role="link"
            title="Terms of Use"
            icon="file-document-outline"
            trailingIcon="arrow-top-right"
            onPress={openTerms}
          />
        </ListSection>
        <ListGroup>
          <SignOutRow />
          <DeleteAccountRow />
        </ListGroup>
        <Text variant="caption" color="textSecondary" align="center">
          Patiowright {version}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
