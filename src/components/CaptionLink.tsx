import { StyleSheet } from 'react-native';
import type { Action } from './action';
import { Text } from './Text';

/** A link at the size of a caption, in which it can be nested. */
export function CaptionLink({ label, onPress }: Action) {
  return (
    <Text role="link" variant="caption" color="textSecondary" onPress={onPress} style={styles.link}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
