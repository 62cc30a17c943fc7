const { transformSync } = require('esbuild');

/** Converts plain ES modules to CommonJS. Babel needs minutes for files of Firebase's size. */
exports.process = (source) => transformSync(source, { format: 'cjs' });
