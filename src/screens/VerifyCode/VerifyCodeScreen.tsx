import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MAX_DIALOG_WIDTH, SPACING } from '../../constants/layout';
import type { ScreenProps } from '../../navigation/routes';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { hasErrorCode } from '../../store/http/requestError';
import { CodeField } from './CodeField';
import { ResendPrompt } from './ResendPrompt';
import { useCodeResend } from './useCodeResend';
import { useCodeVerification } from './useCodeVerification';

export function VerifyCodeScreen({ navigation, route }: ScreenProps<'VerifyCode'>) {
  const { email } = route.params;
  const { code, error, isComplete, isVerifying, changeCode, verifyCode } = useCodeVerification(email);
  const { remainingSeconds, isResending, resendCode } = useCodeResend(email, () => changeCode(''));

  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      <ScrollBody>
        <Column gap="xlarge" style={styles.form}>
          <Column gap="small">
            <Text role="heading" variant="display">
              Check your email
            </Text>
            <Text color="textSecondary">
              Enter the six-digit code we sent to{'\n'}
              <Text weight="semibold">{email}</Text>
            </Text>
          </Column>
          <Column gap="small">
            <CodeField
              code={code}
              hasError={hasErrorCode(error, 'codeIncorrect') || hasErrorCode(error, 'codeExpired')}
              onChange={changeCode}
            />
            <FieldError message={error ? getErrorMessage(error) : null} />
          </Column>
          {hasErrorCode(error, 'codeExpired') ? (
            <Button label="Send a new code" isBusy={isResending} onPress={resendCode} />
          ) : (
            <>
              <Button
                label={hasErrorCode(error, 'unreachable') ? 'Retry' : 'Sign in'}
                isBusy={isVerifying}
                isDisabled={!isComplete}
                onPress={() => verifyCode(code)}
              />
              <ResendPrompt remainingSeconds={remainingSeconds} isResending={isResending} onResend={resendCode} />
            </>
          )}
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { alignSelf: 'center', width: '100%', maxWidth: MAX_DIALOG_WIDTH, paddingHorizontal: SPACING.small },
});
