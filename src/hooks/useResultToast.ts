import { getErrorMessage } from '../store/http/getErrorMessage';
import { useToast } from './useToast';

type ShowResultToast = (result: { error?: unknown }, successMessage: string) => void;

/** For a mutation that starts from a menu or a switch, where no form can show its outcome. */
export function useResultToast(): ShowResultToast {
  const { showToast } = useToast();
  return ({ error }, successMessage) =>
    showToast(
      error ? { message: getErrorMessage(error), tone: 'error' } : { message: successMessage, tone: 'success' },
    );
}
