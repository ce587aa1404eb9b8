// The entry of the thread that renders PDFs.
import { DESIGN_TEMPLATES } from '@patiowright/core';
import { STARTER_CATALOG } from './catalog/starterCatalog';
import { renderDocument } from './documents/pdf/renderDocument';

// Rendering is several times slower until V8 has compiled the font and layout code.
for (const { name, spec } of DESIGN_TEMPLATES) {
  await renderDocument({ type: 'drawings', design: { designName: name, version: 1, spec, catalog: STARTER_CATALOG } });
}

export { renderDocument };
