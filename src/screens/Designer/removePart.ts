import type { DesignCommand } from '@patiowright/core';
import type { MovablePart } from './parts';
import type { DesignEditor } from './useDesignEditor';

export function removePart(editor: DesignEditor, part: MovablePart): void {
  const command: DesignCommand =
    part.kind === 'item'
      ? { type: 'removeItem', itemId: part.id }
      : { type: 'setPlunge', sectionId: part.section.id, plunge: null };
  editor.applyEdit([command], { undoMessage: `${part.name} removed` });
}
