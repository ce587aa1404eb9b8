import { validateDesignSpec, type DesignSpec } from '@patiowright/core';
import { getCatalog } from '../catalog/catalog';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';

export async function requireValidSpec(context: ServerContext, spec: DesignSpec): Promise<void> {
  const issues = validateDesignSpec(spec, await getCatalog(context));
  if (issues.length > 0) {
    const issueCodes = issues.map(issue => issue.code).join(', ');
    throw new ApiError({ code: 'invalidSpec', issues }, `spec violates the design rules: ${issueCodes}`);
  }
}
