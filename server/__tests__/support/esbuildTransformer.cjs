const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

// Compiles with the production build's compiler. Jest runs CommonJS, so import.meta.url becomes a constant.
module.exports = {
  process: (source, filePath) =>
    transformSync(source, {
      loader: filePath.endsWith('.tsx') ? 'tsx' : 'ts',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(filePath).href) },
      sourcefile: filePath,
      sourcemap: true,
    }),
};
