import type { AskReply, DesignSpec } from '@patiowright/core';
import isEqual from 'fast-deep-equal';
import { useSendAskRequestMutation } from '../../../store/api/askApi';

/** `stale` is a proposal for a design that has changed since the request. */
export type AskState =
  | { status: 'idle' | 'pending' | 'stale' }
  | { status: 'failed'; error: unknown }
  | { status: 'answered'; message: string }
  | { status: 'proposed'; proposal: AskReply };

export type AskRequestControls = {
  state: AskState;
  /** The text of the last request, or an empty string. */
  sentText: string;
  sendText: (text: string) => void;
  /** Returns to `idle`. A reply that is still on its way is ignored. */
  resetRequest: () => void;
};

export function useAskRequest(spec: DesignSpec): AskRequestControls {
  const [sendAskRequest, { data: reply, error, isLoading, originalArgs, reset }] = useSendAskRequestMutation();

  function getState(): AskState {
    if (error) {
      return { status: 'failed', error };
    }
    if (!reply) {
      return { status: isLoading ? 'pending' : 'idle' };
    }
    if (reply.message !== null) {
      return { status: 'answered', message: reply.message };
    }
    return isEqual(originalArgs?.spec, spec) ? { status: 'proposed', proposal: reply } : { status: 'stale' };
  }

  return {
    state: getState(),
    sentText: originalArgs?.text ?? '',
    sendText: text => sendAskRequest({ text, spec }),
    resetRequest: reset,
  };
}
