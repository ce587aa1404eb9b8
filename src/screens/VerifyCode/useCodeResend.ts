import { RESEND_CODE_DELAY_SECONDS } from '../../constants/timeouts';
import { useToast } from '../../hooks/useToast';
import { useRequestSignInCodeMutation } from '../../store/api/authApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { useCountdown } from './useCountdown';

type CodeResend = { remainingSeconds: number; isResending: boolean; resendCode: () => Promise<void> };

export function useCodeResend(email: string, onCodeSent: () => void): CodeResend {
  const { showToast } = useToast();
  const [requestSignInCode, { isLoading }] = useRequestSignInCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_CODE_DELAY_SECONDS);

  const resendCode = async () => {
    const { error } = await requestSignInCode({ email });
    if (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
      return;
    }
    restartCountdown();
    onCodeSent();
    showToast({ message: 'We sent you a new code.', tone: 'success' });
  };

  return { remainingSeconds, isResending: isLoading, resendCode };
}
