import { formatInches } from '@patiowright/core';
import { IconButton } from '../../../components/IconButton';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { createMoveStep } from '../drag/steps';
import { formatItemPrice } from '../formatItemPrice';
import { LengthStepper } from '../LengthStepper';
import { convertOffsetForSide, type MovablePart } from '../parts';
import { removePart } from '../removePart';
import type { WorkspaceProps } from '../useWorkspace';
import { PanelRow } from './PanelRow';

type PartRowProps = WorkspaceProps & { part: MovablePart };

export function PartRow({ workspace: { editor, selection, openSheet }, part }: PartRowProps) {
  const isNarrow = useIsNarrowWindow();
  const convertOffset = (offsetIn: number) => convertOffsetForSide(part, offsetIn, selection.side);

  return (
    <PanelRow title={part.name} subtitle={describePart(part, { markupPct: editor.markupPct, isNarrow })}>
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
          {!isNarrow && <IconButton icon="trash-can-outline" label="Remove" onPress={() => removePart(editor, part)} />}
        </>
      )}
    </PanelRow>
  );
}

function describePart(part: MovablePart, { markupPct, isNarrow }: { markupPct: number; isNarrow: boolean }): string {
  if (part.kind === 'plunge') {
    return `${formatInches(part.plunge.widthIn)} wide · ${formatInches(part.plunge.dropIn)} drop`;
  }
  const price = formatItemPrice(part.geometry, markupPct);
  return isNarrow ? price : `${part.geometry.product.brand} · ${price}`;
}
