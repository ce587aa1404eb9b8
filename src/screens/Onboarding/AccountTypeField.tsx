import { ACCOUNT_TYPES, type AccountType, type Profile } from '@patiowright/core';
import { useController, type Control } from 'react-hook-form';
import { Image, Keyboard, StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { SelectableCard } from '../../components/SelectableCard';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ACCOUNT_TYPE_TEXTS } from '../../constants/accounts';
import { getTemplateImage } from '../../constants/images';
import { SPACING } from '../../constants/layout';

const FIELD_LABEL = 'Which describes you?';

const TEMPLATE_IDS: Record<AccountType, string> = { homeowner: 'social-island', contractor: 'courtyard' };

type AccountTypeFieldProps = { control: Control<Profile> };

export function AccountTypeField({ control }: AccountTypeFieldProps) {
  const { field, fieldState } = useController({ control, name: 'accountType' });
  const selectAccountType = (accountType: AccountType) => {
    Keyboard.dismiss();
    field.onChange(accountType);
  };

  return (
    <Column gap="small">
      <Text variant="label">{FIELD_LABEL}</Text>
      <Row role="radiogroup" aria-label={FIELD_LABEL} gap="medium" align="stretch">
        {ACCOUNT_TYPES.map(accountType => {
          const { label, description } = ACCOUNT_TYPE_TEXTS[accountType];
          return (
            <SelectableCard
              key={accountType}
              label={`${label}. ${description}`}
              isSelected={field.value === accountType}
              hasMark
              onPress={() => selectAccountType(accountType)}
              style={styles.card}
            >
              <View style={styles.imageFrame}>
                <Image source={getTemplateImage(TEMPLATE_IDS[accountType])} style={styles.image} />
              </View>
              <Column gap="xxsmall" style={styles.caption}>
                <Text weight="semibold">{label}</Text>
                <Text variant="caption" color="textSecondary">
                  {description}
                </Text>
              </Column>
            </SelectableCard>
          );
        })}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  imageFrame: { aspectRatio: 3 / 2 },
  image: { width: '100%', height: '100%' },
  caption: { padding: SPACING.medium },
});
