import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useLegalPages } from '../../hooks/useLegalPages';
import { AiConsentRow } from './AiConsentRow';

const LINK_PROPS = { role: 'link', trailingIcon: 'arrow-top-right' } as const;

export function PrivacySection() {
  const { openTerms, openPrivacyPolicy } = useLegalPages();
  return (
    <ListSection title="Privacy and terms">
      <AiConsentRow />
      <ListRow {...LINK_PROPS} title="Privacy Policy" icon="shield-check-outline" onPress={openPrivacyPolicy} />
      <ListRow {...LINK_PROPS} title="Terms of Use" icon="file-document-outline" onPress={openTerms} />
    </ListSection>
  );
}
