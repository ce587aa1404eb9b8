import type { Manufacturer } from '@patiowright/core';
import type { ServerConfig } from '../config';

export function getManufacturer(config: ServerConfig): Manufacturer {
  return { name: config.MANUFACTURER_NAME, email: config.MANUFACTURER_EMAIL, phone: config.MANUFACTURER_PHONE };
}
