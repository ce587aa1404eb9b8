import { useLegalPages } from '../hooks/useLegalPages';
import { CaptionLink } from './CaptionLink';

/** The words "Terms and Privacy Policy" with their links, to nest in a caption. */
export function LegalLinks() {
  const { openTerms, openPrivacyPolicy } = useLegalPages();
  return (
    <>
      <CaptionLink label="Terms" onPress={openTerms} />
      {' and '}
      <CaptionLink label="Privacy Policy" onPress={openPrivacyPolicy} />
    </>
  );
}
