import { clientFieldsSchema, type ClientFields, type UpdateClientRequest } from '@patiowright/core';

export const CLIENT_FIELD_NAMES = clientFieldsSchema.keyof().options;

export function getChangedFields(fields: ClientFields, previousFields: Partial<ClientFields>): UpdateClientRequest {
  const changedNames = CLIENT_FIELD_NAMES.filter(name => fields[name] !== previousFields[name]);
  return Object.fromEntries(changedNames.map(name => [name, fields[name]]));
}
