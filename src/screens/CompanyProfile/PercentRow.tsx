import type { QuoteDefaults } from '@patiowright/core';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldMessage } from '../../components/FieldMessage';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { RADII, SPACING } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { CompanyFieldsProps } from './useCompanyForm';

const FIELD_WIDTH = 112;

type PercentRowProps = CompanyFieldsProps & {
  name: keyof QuoteDefaults;
  label: string;
  description: string;
  icon: IconName;
};

export function PercentRow({ form: { control }, isReadOnly, name, label, description, icon }: PercentRowProps) {
  const { colors } = useAppTheme();
  const { field, fieldState } = useController({ control, name: `defaults.${name}` });
  const error = fieldState.error?.message;

  return (
    <Row gap="medium" style={styles.row}>
      <Icon name={icon} color={error ? 'error' : 'textSecondary'} />
      <Column isFlexible>
        <Text weight="semibold">{label}</Text>
        <FieldMessage error={error} hint={description} />
      </Column>
      <Row
        gap="xsmall"
        style={[styles.field, { backgroundColor: error ? colors.errorContainer : colors.surfaceMuted }]}
      >
        <TextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={error ?? description}
          inputMode="decimal"
          readOnly={isReadOnly}
          selectTextOnFocus
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          style={styles.input}
        />
        <Text color="textSecondary">%</Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.medium, paddingLeft: SPACING.large },
  field: { width: FIELD_WIDTH, paddingRight: SPACING.medium, borderRadius: RADII.control },
  input: { fontFamily: FONT_FAMILIES.semibold, textAlign: 'right' },
});
