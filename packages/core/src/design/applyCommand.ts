import type { Catalog } from '../catalog';
import { evaluateCommand } from './commands/evaluateCommand';
import type { DesignCommand } from './commandSchema';
import { addFixOrAdvice } from './fixes/addFixOrAdvice';
import { findSuggestedFix } from './fixes/findSuggestedFix';
import type { CommandResult, DesignIssue } from './issue';
import type { DesignSpec } from './schema';

/** `spec` is the edited design even when `error` is set, and must then be displayed only. */
export type CommandPreview = { spec: DesignSpec; error: DesignIssue | undefined };

/** Unchanged sections keep their identity, and a command that changes nothing returns `spec` itself. */
export function applyCommand(spec: DesignSpec, command: DesignCommand, catalog: Catalog): CommandResult {
  return applyCommands(spec, [command], catalog);
}

/** Applies all commands in order, or none. A `suggestedFix` applies to `spec` and includes all of `commands`. */
export function applyCommands(spec: DesignSpec, commands: DesignCommand[], catalog: Catalog): CommandResult {
  let currentSpec = spec;
  let clampMessage: string | undefined;
  for (const command of commands) {
    const evaluation = evaluateCommand(currentSpec, command, catalog);
    if (evaluation.error) {
      return { ok: false, error: addFixOrAdvice(evaluation.error, findSuggestedFix(spec, commands, catalog)) };
    }
    currentSpec = evaluation.spec;
    clampMessage ??= evaluation.clampMessage;
  }
  return clampMessage ? { ok: true, spec: currentSpec, clampMessage } : { ok: true, spec: currentSpec };
}

/** For each step of a drag: applies the same rules as `applyCommand`, without the search for a fix. */
export function previewCommand(spec: DesignSpec, command: DesignCommand, catalog: Catalog): CommandPreview {
  const evaluation = evaluateCommand(spec, command, catalog);
  return { spec: evaluation.spec, error: evaluation.error };
}
