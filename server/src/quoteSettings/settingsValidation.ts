import type { CustomLine, FieldError, QuoteSettings } from '@patiowright/core';
import type { ServerContext } from '../context';
import type { DesignRow } from '../designs/schema';
import { ApiError } from '../http/ApiError';
import { requireEntitlement } from '../subscriptions/subscriptions';

function countEqualLines(lines: CustomLine[], { description, qty, unitCents }: CustomLine): number {
  return lines.filter(line => line.description === description && line.qty === qty && line.unitCents === unitCents)
    .length;
}

/** Only a new or edited custom line needs the entitlement, so a team can keep or remove its lines after a downgrade. */
export async function requireCustomLineEntitlement(
  context: ServerContext,
  design: DesignRow,
  { customLines }: QuoteSettings,
): Promise<void> {
  const storedLines = design.quoteSettings.customLines;
  const hasNewLine = customLines.some(line => countEqualLines(customLines, line) > countEqualLines(storedLines, line));
  if (hasNewLine) {
    await requireEntitlement(context, design.teamId, 'customLines');
  }
}

export function requireNoSettingsErrors(fieldErrors: FieldError[]): void {
  if (fieldErrors.length > 0) {
    const [{ path, message }] = fieldErrors;
    throw new ApiError({ code: 'invalidQuoteSettings', fieldErrors }, `Invalid ${path}: ${message}`);
  }
}
