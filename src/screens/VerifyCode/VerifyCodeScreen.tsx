import { WelcomeLayout } from '../../components/account/WelcomeLayout';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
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
    <WelcomeLayout
      title="Check your email"
      message={
        <>
          Enter the six-digit code we sent to{'\n'}
          <Text weight="semibold">{email}</Text>
        </>
      }
      onBack={navigation.goBack}
    >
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
    </WelcomeLayout>
  );
}
