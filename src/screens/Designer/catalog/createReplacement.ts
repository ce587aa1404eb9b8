import { applyCommand, type Catalog, type DesignCommand, type DesignSpec } from '@patiowright/core';

type Replacement = { commands: DesignCommand[]; undoMessage?: string };

/** A wider grill takes its plunge area along. A fix that changes anything else is left for the user to accept. */
export function createReplacement(
  spec: DesignSpec,
  change: { itemId: string; productSku: string },
  catalog: Catalog,
): Replacement {
  const command: DesignCommand = { type: 'replaceItem', ...change };
  const result = applyCommand(spec, command, catalog);
  const fixCommands = result.ok ? undefined : result.error.suggestedFix?.commands;
  if (fixCommands?.every(({ type }) => type === 'setPlunge' || type === 'replaceItem')) {
    return { commands: fixCommands, undoMessage: 'Plunge area widened to fit' };
  }
  return { commands: [command] };
}
