import type { Catalog } from '../../catalog';
import { applyCommands } from '../applyCommand';
import { tryCommands } from '../commands/evaluateCommand';
import type { DesignCommand } from '../commandSchema';
import type { DesignIssue } from '../issue';
import type { DesignSpec } from '../schema';
import { UNKNOWN_ITEM_ERROR } from '../validation/referenceErrors';
import type { DesignIntent } from './intentSchema';
import { resolveIntent } from './resolveIntent';

/** A `CommandResult` with the commands that produced it. */
export type IntentResult =
  { ok: true; spec: DesignSpec; commands: DesignCommand[]; clampMessage?: string } | { ok: false; error: DesignIssue };

/** Resolves `intents` to commands and applies all of them, or none. A `suggestedFix` carries out all of `intents`. */
export function applyIntents(spec: DesignSpec, intents: DesignIntent[], catalog: Catalog): IntentResult {
  const commands: DesignCommand[] = [];
  let currentSpec = spec;
  for (const [index, intent] of intents.entries()) {
    const intentCommands = resolveIntent(intent, {
      spec: currentSpec,
      catalog,
      laterIntents: intents.slice(index + 1),
    });
    if (!intentCommands) {
      return { ok: false, error: UNKNOWN_ITEM_ERROR };
    }
    commands.push(...intentCommands);
    const result = applyCommands(currentSpec, intentCommands, catalog);
    if (result.ok) {
      currentSpec = result.spec;
      continue;
    }
    // Later intents can refer to the rejected item, so they are resolved as if its fix had been accepted.
    const { suggestedFix, ...error } = result.error;
    const fixedSpec = suggestedFix && tryCommands(currentSpec, suggestedFix.commands, catalog);
    if (!fixedSpec) {
      return { ok: false, error };
    }
    currentSpec = fixedSpec;
  }
  return applyResolvedCommands(spec, commands, catalog);
}

export function applyResolvedCommands(spec: DesignSpec, commands: DesignCommand[], catalog: Catalog): IntentResult {
  const result = applyCommands(spec, commands, catalog);
  return result.ok ? { ...result, commands } : result;
}
