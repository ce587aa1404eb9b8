import type { Router } from 'express';
import { z } from 'zod';
import type { HttpMethod } from '../../../../dev/apiClient';
import { loadDevConfig } from '../../../../dev/server/environment';
import { createFakeIntegrations } from '../../../../dev/server/fakes/createFakeIntegrations';
import { createServerContext } from '../../../src/context';
import { createPublicRouter, createTeamRouter } from '../../../src/routers';

const PATH_PARAMETER_PATTERN = /:(\w+)/g;

const methodSchema = z
  .string()
  .toUpperCase()
  .pipe(z.enum(['GET', 'POST', 'PUT', 'PATCH', 'DELETE']));

/** `name` is the method and the path, as in `GET /v1/clients/:clientId`. */
export type Route = { name: string; method: HttpMethod; path: string };

function listRoutes(router: Router, pathPrefix: string): Route[] {
  return router.stack.flatMap(({ route, name }) => {
    if (name === 'router') {
      throw new Error('A nested Router hides its mount path. Register its routes on the public or the team router.');
    }
    if (!route) {
      return [];
    }
    const path = pathPrefix + route.path;
    const methods = new Set(route.stack.map(handler => methodSchema.parse(handler.method)));
    return [...methods].map(method => ({ name: `${method} ${path}`, method, path }));
  });
}

// `test.each` needs the routes before any server starts. This context never opens a connection.
const context = createServerContext({ config: loadDevConfig(), integrations: createFakeIntegrations() });

export const PUBLIC_ROUTES = listRoutes(createPublicRouter(context), '');
export const TEAM_ROUTES = listRoutes(createTeamRouter(context), '/v1');
export const ALL_ROUTES = [...PUBLIC_ROUTES, ...TEAM_ROUTES];

export function insertPathParameters({ name, path }: Route, parameters: Record<string, string>): string {
  return path.replace(PATH_PARAMETER_PATTERN, (_match, parameterName: string) => {
    if (!(parameterName in parameters)) {
      throw new Error(`${name} has the unknown parameter ${parameterName}. Create its resource in createTeamFixture.`);
    }
    return parameters[parameterName];
  });
}
