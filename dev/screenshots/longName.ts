import { MAX_NAME_LENGTH } from '@patiowright/core';

export const LONG_NAME = ''.padEnd(MAX_NAME_LENGTH, 'Lakeview residence poolside pavilion ');
