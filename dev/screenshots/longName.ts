import { MAX_NAME_LENGTH } from '@patiowright/core';
import { createUniqueEmail } from '../apiClient';

export const LONG_NAME = ''.padEnd(MAX_NAME_LENGTH, 'Lakeview residence poolside pavilion ');

export function createLongEmail(): string {
  return `lakeview.residence.purchasing.and.scheduling.${createUniqueEmail()}`;
}
