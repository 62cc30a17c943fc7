import type { BuildOptions } from 'esbuild';

/** Inlines the domain workspace, which a deployment could not install from the registry. */
export function getBundleOptions(entryPoint: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: ['firebase-admin', 'firebase-functions'],
  };
}
