import type { BuildOptions } from 'esbuild';

import backendPackage from '../package.json';

/** Inlines the domain workspace, which a deployment could not install from the registry. */
export function getBundleOptions(entryPoint: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(backendPackage.dependencies),
  };
}
