import path from 'node:path';

import { build } from 'esbuild';

import { getBundleOptions } from './bundleOptions';
import { runCommand } from './runCommand';

runCommand(async () => {
  const resolvePath = (relativePath: string) => path.resolve(__dirname, '..', relativePath);
  await build(getBundleOptions(resolvePath('src/index.ts'), resolvePath('dist/index.js')));
});
