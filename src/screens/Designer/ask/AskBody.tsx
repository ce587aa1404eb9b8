import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { DesignEditor } from '../useDesignEditor';
import { ListeningIndicator } from './ListeningIndicator';
import { ProposedChanges } from './ProposedChanges';
import { RequestFailure } from './RequestFailure';
import { Suggestions } from './Suggestions';
import type { Ask } from './useAsk';

/** What the sheet shows below its text field. */
export function AskBody({ ask, editor }: { ask: Ask; editor: DesignEditor }) {
  const { state, dictation } = ask;
  const suggestions = <Suggestions spec={editor.spec} onSelect={ask.submitSuggestion} />;

  if (dictation.status !== 'idle') {
    return <ListeningIndicator status={dictation.status} />;
  }
  switch (state.status) {
    case 'idle':
      return suggestions;
    case 'pending':
      return <PendingChanges onCancel={ask.resetRequest} />;
    case 'proposed':
      return <ProposedChanges proposal={state.proposal} markupPct={editor.markupPct} />;
    case 'answered':
      return (
        <Column gap="medium">
          <Banner tone="neutral" icon="message-text-outline" message={state.message} />
          {suggestions}
        </Column>
      );
    case 'stale':
      return (
        <Banner
          message="The design has changed since you asked."
          action={{ label: 'Ask again', onPress: ask.submitText }}
        />
      );
    case 'failed':
      return <RequestFailure error={state.error} onRetry={ask.submitText} />;
  }
}

function PendingChanges({ onCancel }: { onCancel: () => void }) {
  return (
    <Column>
      <Row>
        <Text variant="heading" isFlexible>
          Working on it…
        </Text>
        <Button label="Cancel" variant="text" isCompact onPress={onCancel} />
      </Row>
      <ListSkeleton label="Working on your request" rowCount={2} />
    </Column>
  );
}
