import { getRequiredPlan, listItems, PLAN_LABELS } from '@patiowright/core';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AiConsentSheet } from '../../../components/ai/AiConsentSheet';
import { DiscardChangesDialog } from '../../../components/DiscardChangesDialog';
import { FadeOnChange } from '../../../components/FadeOnChange';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { DockedSheet } from '../DockedSheet';
import type { DockedSheetProps } from '../sheetTypes';
import type { WorkspaceProps } from '../useWorkspace';
import { AskBody } from './AskBody';
import { AskField } from './AskField';
import { DictationNotice } from './DictationNotice';
import { formatChange } from './formatChanges';
import { ProposalFooter } from './ProposalFooter';
import { ReplyReportSheet } from './ReplyReportSheet';
import { useAsk } from './useAsk';
import type { AskState } from './useAskRequest';

/** Fits three changes without scrolling on a common phone. */
const MAX_HEIGHT_RATIO = 0.62;

export function AskSheet({
  workspace: { editor, openSheet },
  onHeightChange,
  onClose,
}: WorkspaceProps & DockedSheetProps) {
  const ask = useAsk(editor.spec);
  const isNarrowWindow = useIsNarrowWindow();
  const isShortWindow = useIsShortWindow();
  const [overlay, setOverlay] = useState<'report' | 'confirmClose' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const proposal = ask.state.status === 'proposed' ? ask.state.proposal : undefined;
  const replyText = formatReply(ask.state);
  const isDesignEmpty = listItems(editor.spec).length === 0;

  useEffect(() => openSheet({ kind: 'ask', proposedSpec: proposal?.spec }), [openSheet, proposal]);

  return (
    <>
      <DockedSheet
        title="Ask"
        titleAccessory={
          <Row isFlexible justify="space-between">
            <StatusBadge tone="primary" label={PLAN_LABELS[getRequiredPlan('ask')]} />
            {replyText ? (
              <IconButton
                icon="flag-outline"
                label="Report"
                color="textSecondary"
                onPress={() => setOverlay('report')}
              />
            ) : null}
          </Row>
        }
        footer={
          proposal && (
            <ProposalFooter proposal={proposal} editor={editor} onApplied={onClose} onDiscard={ask.discardProposal} />
          )
        }
        maxHeightRatio={MAX_HEIGHT_RATIO}
        onHeightChange={onHeightChange}
        onClose={() => (ask.getUnsentText() ? setOverlay('confirmClose') : onClose())}
      >
        <Column gap="medium" style={(isShortWindow || isNarrowWindow) && proposal && styles.changesFirst}>
          <AskField
            ask={ask}
            placeholder={isDesignEmpty ? 'Describe the kitchen you’d like' : 'What would you like to change?'}
          />
          {ask.dictation.failure && <DictationNotice failure={ask.dictation.failure} />}
          <FadeOnChange contentKey={`${ask.state.status},${ask.dictation.status}`}>
            <AskBody ask={ask} editor={editor} />
          </FadeOnChange>
        </Column>
      </DockedSheet>
      <AiConsentSheet {...ask.consentSheetProps} />
      {overlay === 'report' && (
        <ReplyReportSheet requestText={ask.sentText} replyText={replyText} onClose={closeOverlay} />
      )}
      <DiscardChangesDialog isOpen={overlay === 'confirmClose'} onDiscard={onClose} onCancel={closeOverlay} />
    </>
  );
}

/** Returns the reply on the screen as plain text, or an empty string when there is none. */
function formatReply(state: AskState): string {
  if (state.status === 'proposed') {
    return state.proposal.changes.map(formatChange).join('\n');
  }
  return state.status === 'answered' ? state.message : '';
}

const styles = StyleSheet.create({
  // On a small phone or with large text, the field would push the proposed changes out of view.
  changesFirst: { flexDirection: 'column-reverse' },
});
