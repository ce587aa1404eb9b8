// For tests, scripts and benchmarks that run without a server.
export { STARTER_CATALOG } from '../server/src/catalog/starterCatalog';
