import { StyleSheet } from 'react-native';
import { Introduction } from '../../components/account/Introduction';
import { SignOutHeader } from '../../components/account/SignOutHeader';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Column } from '../../components/Stack';
import { SPACING } from '../../constants/layout';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { AccountTypeField } from './AccountTypeField';
import { useProfileForm } from './useProfileForm';

export function OnboardingScreen() {
  const isShortWindow = useIsShortWindow();
  const isWideWindow = useIsWideWindow();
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
      <ScrollBody>
        <Column
          gap={isShortWindow ? 'large' : 'xlarge'}
          style={[!isShortWindow && styles.padded, isWideWindow && styles.centered]}
        >
          <Introduction
            title="Let’s get you set up"
            message="Two quick questions, then on to your first kitchen. You can change both later."
          />
          <FormTextField
            control={control}
            name="displayName"
            label="Your name"
            icon="account-outline"
            placeholder="First and last name"
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <AccountTypeField control={control} />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingTop: SPACING.xlarge },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
