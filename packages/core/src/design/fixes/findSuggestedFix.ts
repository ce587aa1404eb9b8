import type { Catalog } from '../../catalog';
import { evaluateCommand, tryCommands } from '../commands/evaluateCommand';
import type { DesignCommand } from '../commandSchema';
import type { SuggestedFix } from '../issue';
import { getSection } from '../lookup';
import type { DesignSpec } from '../schema';
import { findFixSteps } from './findFixSteps';
import { formatFixLabel, listStepCommands, type FixContext, type FixStep } from './fixStep';

// Ends the search when steps keep uncovering violations.
const MAX_STEPS_PER_COMMAND = 8;

/** `spec` is the design after `steps` and the command. */
type ResolvedCommand = { spec: DesignSpec; steps: FixStep[] };

/** Inserts before each rejected command the steps that it needs. Returns undefined unless all are then accepted. */
export function findSuggestedFix(
  spec: DesignSpec,
  commands: DesignCommand[],
  catalog: Catalog,
): SuggestedFix | undefined {
  const steps: FixStep[] = [];
  const fixCommands: DesignCommand[] = [];
  let currentSpec = spec;
  for (const command of commands) {
    const resolved = resolveCommand({ spec: currentSpec, command, catalog }, []);
    if (!resolved) {
      return undefined;
    }
    steps.push(...resolved.steps);
    fixCommands.push(...listStepCommands(resolved.steps), command);
    currentSpec = resolved.spec;
  }
  return { label: formatFixLabel(steps), commands: fixCommands };
}

/** Removes one violation of the command at a time, until the command is accepted. */
function resolveCommand(context: Omit<FixContext, 'section'>, appliedSteps: FixStep[]): ResolvedCommand | undefined {
  const { spec, command, catalog } = context;
  const { spec: editedSpec, error, violation } = evaluateCommand(spec, command, catalog);
  if (!error) {
    return { spec: editedSpec, steps: appliedSteps };
  }
  if (!violation || appliedSteps.length >= MAX_STEPS_PER_COMMAND) {
    return undefined;
  }
  const steps = findFixSteps(violation, { ...context, section: getSection(spec, violation.section.id) });
  const preparedSpec = tryCommands(spec, listStepCommands(steps), catalog);
  if (!preparedSpec || preparedSpec === spec) {
    return undefined;
  }
  return resolveCommand({ ...context, spec: preparedSpec }, [...appliedSteps, ...steps]);
}
