import { StyleSheet } from 'react-native';
import { useLegalPages } from '../hooks/useLegalPages';
import type { Action } from './action';
import { Text } from './Text';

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

function CaptionLink({ label, onPress }: Action) {
  return (
    <Text role="link" variant="caption" color="textSecondary" onPress={onPress} style={styles.link}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
