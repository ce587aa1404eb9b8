import { createOptionalSchema, designNameSchema } from '@patiowright/core';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { FieldError } from '../../components/FieldError';
import { TextInput } from '../../components/TextInput';
import { SPACING } from '../../constants/layout';
import { DetailRow } from './DetailRow';

/** A blank name parses to null, which stands for `defaultName`. */
export const nameFormSchema = z.object({ name: createOptionalSchema(designNameSchema) });

type NameRowProps = {
  control: Control<z.input<typeof nameFormSchema>, unknown, z.output<typeof nameFormSchema>>;
  defaultName: string;
};

export function NameRow({ control, defaultName }: NameRowProps) {
  const { field, fieldState } = useController({ control, name: 'name' });
  return (
    <View>
      <DetailRow label="Name">
        <TextInput
          ref={field.ref}
          aria-label="Name"
          placeholder={defaultName}
          enterKeyHint="done"
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          style={styles.input}
        />
      </DetailRow>
      <View style={fieldState.error && styles.error}>
        <FieldError message={fieldState.error?.message} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'right' },
  error: { alignItems: 'flex-end', paddingHorizontal: SPACING.large, paddingBottom: SPACING.small },
});
