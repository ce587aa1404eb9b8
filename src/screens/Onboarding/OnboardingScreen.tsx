import { StyleSheet } from 'react-native';
import { SignOutHeader } from '../../components/account/SignOutHeader';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { AccountTypeField } from './AccountTypeField';
import { useProfileForm } from './useProfileForm';

export function OnboardingScreen() {
  const isShortWindow = useIsShortWindow();
  const { control, error, isSaving, submitForm } = useProfileForm();

  return (
    <Screen
      isBannerHidden
      header={<SignOutHeader />}
      footer={
        <>
          {error ? <Banner tone="error" message={getErrorMessage(error)} /> : null}
          <Button label="Continue" isBusy={isSaving} onPress={submitForm} />
        </>
      }
    >
      <ScrollBody gap={isShortWindow ? 'medium' : 'xlarge'}>
        <Column gap="small" style={!isShortWindow && styles.introduction}>
          <Text role="heading" variant={isShortWindow ? 'title' : 'display'}>
            Let’s get you set up
          </Text>
          <Text color="textSecondary">
            Two quick questions, then on to your first kitchen. You can change both later.
          </Text>
        </Column>
        <FormTextField
          control={control}
          name="displayName"
          label="Your name"
          icon="account-outline"
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <AccountTypeField control={control} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingTop: SPACING.xlarge } });
