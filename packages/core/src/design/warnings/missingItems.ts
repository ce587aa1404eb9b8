import type { Catalog } from '../../catalog';
import { applyCommands } from '../applyCommand';
import type { DesignCommand } from '../commandSchema';
import type { DesignIssue, SuggestedFix } from '../issue';
import type { DesignSpec } from '../schema';
import { getDesignWarnings } from './getDesignWarnings';

/** The fixes that only add items, and so leave the user's own choices as they are. */
export function listAdditiveFixes(warnings: DesignIssue[]): SuggestedFix[] {
  return warnings
    .flatMap(warning => warning.suggestedFix ?? [])
    .filter(fix => fix.commands.every(command => command.type === 'addItem'));
}

/** Chains every additive fix. Each is found after the previous one is applied, so no two claim the same position. */
export function listMissingItemCommands(spec: DesignSpec, catalog: Catalog): DesignCommand[] {
  const fix = listAdditiveFixes(getDesignWarnings(spec, catalog)).at(0);
  if (!fix) {
    return [];
  }
  const result = applyCommands(spec, fix.commands, catalog);
  return result.ok ? [...fix.commands, ...listMissingItemCommands(result.spec, catalog)] : [];
}
