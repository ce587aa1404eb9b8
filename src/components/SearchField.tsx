import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../constants/layout';
import { TYPOGRAPHY } from '../constants/typography';
import { useAppTheme } from '../hooks/useAppTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { TextInput } from './TextInput';

type SearchFieldProps = {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  isFlexible?: boolean;
};

export function SearchField({ label, placeholder = label, value, onChangeText, isFlexible }: SearchFieldProps) {
  const { colors } = useAppTheme();
  return (
    <Row isFlexible={isFlexible} style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="textSecondary" onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: SPACING.medium, borderRadius: RADII.control },
  input: { fontSize: TYPOGRAPHY.body.fontSize },
});
