import type { Catalog } from '../../catalog';
import { tryCommands } from '../commands/evaluateCommand';
import { addFixOrAdvice } from '../fixes/addFixOrAdvice';
import type { DesignIssue } from '../issue';
import type { DesignSpec } from '../schema';
import { checkAccessDoors } from './accessDoorCheck';
import { createCheckedDesign, type Finding } from './check';
import { checkCutoutSpacing, checkHoodClearance } from './clearanceChecks';
import { checkDiscontinuedFinishes, checkDiscontinuedItems } from './discontinuedChecks';
import { checkFridgeDistance } from './fridgeCheck';
import { checkLandingAreas } from './landingCheck';
import { checkAisleWidth, checkPlungeContents, checkSeatingOverhangs } from './structureChecks';
import { checkUtilities } from './utilityCheck';

const CHECKS = [
  checkUtilities,
  checkAccessDoors,
  checkLandingAreas,
  checkFridgeDistance,
  checkCutoutSpacing,
  checkHoodClearance,
  checkPlungeContents,
  checkSeatingOverhangs,
  checkAisleWidth,
  checkDiscontinuedItems,
  checkDiscontinuedFinishes,
];

// Verifying a fix runs every check again.
const MAX_FIX_ATTEMPTS = 6;

/** Returns advice that never blocks an edit. A fix is offered only if it removes its warning and leaves fewer in all. */
export function getDesignWarnings(spec: DesignSpec, catalog: Catalog): DesignIssue[] {
  const findings = runChecks(spec, catalog);
  return findings.map(({ listFixes, ...warning }) => {
    const suggestedFix = listFixes()
      .slice(0, MAX_FIX_ATTEMPTS)
      .find(fix => {
        const fixedSpec = tryCommands(spec, fix.commands, catalog);
        const remaining = fixedSpec ? runChecks(fixedSpec, catalog) : findings;
        return remaining.length < findings.length && !remaining.some(finding => isSameWarning(finding, warning));
      });
    return addFixOrAdvice(warning, suggestedFix);
  });
}

/** Skips the search for fixes, which takes most of the time of `getDesignWarnings`. */
export function countDesignWarnings(spec: DesignSpec, catalog: Catalog): number {
  return runChecks(spec, catalog).length;
}

/** The messages without advice, for a design that can no longer be edited. */
export function listWarningMessages(spec: DesignSpec, catalog: Catalog): string[] {
  return runChecks(spec, catalog).map(finding => finding.message);
}

function runChecks(spec: DesignSpec, catalog: Catalog): Finding[] {
  const design = createCheckedDesign(spec, catalog);
  return CHECKS.flatMap(runCheck => runCheck(design));
}

function isSameWarning(first: DesignIssue, second: DesignIssue): boolean {
  return first.message === second.message && first.sectionId === second.sectionId && first.itemId === second.itemId;
}
