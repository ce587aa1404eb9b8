import type { Catalog } from '../../catalog';
import { tryCommands } from '../commands/evaluateCommand';
import type { DesignCommand } from '../commandSchema';
import type { DesignSpec } from '../schema';
import { getDesignWarnings } from '../warnings/getDesignWarnings';
import type { DesignIntent } from './intentSchema';
import { resolvePlacement, type IntentContext } from './resolvePlacement';

/** Returns the commands that carry out `intent`, or undefined when its position names an unknown item. */
export function resolveIntent(intent: DesignIntent, context: IntentContext): DesignCommand[] | undefined {
  switch (intent.type) {
    case 'addItem':
    case 'moveItem':
      return resolvePlacement(intent, context);
    case 'resizeSection':
      return [
        {
          ...intent,
          widthIn: intent.widthIn ?? undefined,
          heightIn: intent.heightIn ?? undefined,
          depthIn: intent.depthIn ?? undefined,
        },
      ];
    case 'setFinishes':
      return [
        {
          ...intent,
          countertopId: intent.countertopId ?? undefined,
          sidingId: intent.sidingId ?? undefined,
          colorId: intent.colorId ?? undefined,
          trimId: intent.trimId ?? undefined,
        },
      ];
    case 'fixWarnings':
      return listWarningFixCommands(context.spec, context.catalog);
    default:
      return [intent];
  }
}

/** The recursion ends because each suggested fix leaves fewer warnings. */
function listWarningFixCommands(spec: DesignSpec, catalog: Catalog): DesignCommand[] {
  const fix = getDesignWarnings(spec, catalog).find(warning => warning.suggestedFix)?.suggestedFix;
  const fixedSpec = fix && tryCommands(spec, fix.commands, catalog);
  return fixedSpec ? [...fix.commands, ...listWarningFixCommands(fixedSpec, catalog)] : [];
}
