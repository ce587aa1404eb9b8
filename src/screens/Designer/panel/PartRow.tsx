import { applyMarkup, formatInches, formatWholeDollars } from '@patiowright/core';
import { IconButton } from '../../../components/IconButton';
import { createMoveStep } from '../drag/steps';
import { LengthStepper } from '../LengthStepper';
import { convertOffsetForSide, type MovablePart } from '../parts';
import { removePart } from '../removePart';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { WorkspaceProps } from '../useWorkspace';
import { PanelRow } from './PanelRow';

type PartRowProps = WorkspaceProps & { part: MovablePart };

export function PartRow({ workspace: { editor, selection, openSheet }, part }: PartRowProps) {
  const hasRemoveButton = !useIsNarrowWindow();
  const convertOffset = (offsetIn: number) => convertOffsetForSide(part, offsetIn, selection.side);

  return (
    <PanelRow title={part.name} subtitle={describePart(part, editor.markupPct)}>
      {!editor.isReadOnly && (
        <>
          <LengthStepper
            editor={editor}
            label="Position"
            variant="position"
            isCompact
            lengthIn={convertOffset(part.box.minX)}
            createCommand={distanceIn => createMoveStep(part, { offsetIn: convertOffset(distanceIn) }).command}
          />
          <IconButton
            icon="dots-horizontal"
            label={`${part.name} options`}
            onPress={() => openSheet({ kind: 'partMenu' })}
          />
          {hasRemoveButton && (
            <IconButton icon="trash-can-outline" label="Remove" onPress={() => removePart(editor, part)} />
          )}
        </>
      )}
    </PanelRow>
  );
}

function describePart(part: MovablePart, markupPct: number): string {
  if (part.kind === 'plunge') {
    return `${formatInches(part.plunge.widthIn)} wide · ${formatInches(part.plunge.dropIn)} drop`;
  }
  const { item, product } = part.geometry;
  const price = item.isCustomerSupplied ? 'Owned' : formatWholeDollars(applyMarkup(product.priceCents, markupPct));
  return `${product.brand} · ${price}`;
}
