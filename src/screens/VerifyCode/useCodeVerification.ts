import { signInCodeSchema } from '@patiowright/core';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useSignInMutation } from '../../store/api/authApi';

type CodeVerification = {
  code: string;
  error: unknown;
  isComplete: boolean;
  isVerifying: boolean;
  /** Verifies the code as soon as it is complete. */
  changeCode: (code: string) => void;
  verifyCode: (code: string) => Promise<void>;
};

const isCompleteCode = (code: string): boolean => signInCodeSchema.safeParse(code).success;

export function useCodeVerification(email: string): CodeVerification {
  const { haptics } = useServices();
  const [code, setCode] = useState('');
  const [signIn, { error, isLoading, isSuccess, reset }] = useSignInMutation();
  // After a success the screen stays busy until the signed-in navigator replaces it.
  const isVerifying = isLoading || isSuccess;

  const verifyCode = async (completeCode: string) => {
    const result = await signIn({ email, code: completeCode });
    if (result.error) {
      haptics.playError();
    }
  };

  const changeCode = (nextCode: string) => {
    if (isVerifying || nextCode === code) {
      return;
    }
    setCode(nextCode);
    reset();
    if (isCompleteCode(nextCode)) {
      void verifyCode(nextCode);
    }
  };

  return { code, error, isComplete: isCompleteCode(code), isVerifying, changeCode, verifyCode };
}
