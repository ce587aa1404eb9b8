import type { DesignIssue, SuggestedFix } from '../issue';

const ADVICE_BY_CODE: Partial<Record<DesignIssue['code'], (message: string) => string>> = {
  insufficientSpace: message => `${message}. Remove an item, or use another section.`,
  insufficientLanding: message => `${message} Move it, or the appliance beside it, to another section.`,
};

/** Without a fix, the message says what the user can do instead. */
export function addFixOrAdvice(issue: DesignIssue, suggestedFix: SuggestedFix | undefined): DesignIssue {
  if (suggestedFix) {
    return { ...issue, suggestedFix };
  }
  const appendAdvice = ADVICE_BY_CODE[issue.code];
  return appendAdvice ? { ...issue, message: appendAdvice(issue.message) } : issue;
}
