import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import { getDesignWarnings, type Catalog, type DesignIssue, type DesignSpec, type DesignWarningCode } from '../../src';
import { applySuggestedFix } from './designBuilders';

export function findWarning(
  spec: DesignSpec,
  code: DesignWarningCode,
  catalog: Catalog = STARTER_CATALOG,
): DesignIssue | undefined {
  return getDesignWarnings(spec, catalog).find(warning => warning.code === code);
}

export function applyWarningFix(spec: DesignSpec, code: DesignWarningCode): DesignSpec {
  return applySuggestedFix(spec, findWarning(spec, code));
}
