import { formatWholeDollars, type AskReply } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useDesignPrice } from '../../../hooks/useDesignPrice';
import type { DesignEditor } from '../useDesignEditor';
import { formatChangeCount } from './formatChanges';

type ProposalFooterProps = { proposal: AskReply; editor: DesignEditor; onApplied: () => void; onDiscard: () => void };

export function ProposalFooter({ proposal, editor, onApplied, onDiscard }: ProposalFooterProps) {
  const currentPrice = formatWholeDollars(useDesignPrice(editor.spec, editor.markupPct));
  const proposedPrice = formatWholeDollars(useDesignPrice(proposal.spec, editor.markupPct));
  const applyProposal = () =>
    editor.applyEdit(proposal.commands, { undoMessage: `${formatChangeCount(proposal.changes)} applied`, onApplied });

  return (
    <Column gap="medium">
      <Row accessible role="group" aria-label={`New estimate ${proposedPrice}, from ${currentPrice}`}>
        <Text color="textSecondary" isFlexible>
          New estimate
        </Text>
        <Text color="textSecondary" isTabular>
          {`${currentPrice} → `}
          <Text weight="semibold" isTabular>
            {proposedPrice}
          </Text>
        </Text>
      </Row>
      <Row>
        <Button label="Discard" variant="secondary" onPress={onDiscard} style={styles.discard} />
        <Button label="Apply" isFlexible onPress={applyProposal} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ discard: { minWidth: '36%' } });
