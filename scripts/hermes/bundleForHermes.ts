import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import path from 'node:path';

/** Bundles `entryPath` and its imports into one script that needs no module loader, Node or DOM. */
export async function bundleScript(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    inject: [path.join(__dirname, 'runtimeGlobals.ts')],
    bundle: true,
    write: false,
    format: 'iife',
    // Resolve packages as Metro does for a phone.
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Like `bundleScript`, with the syntax that Hermes 0.12 lacks, such as classes, compiled away. */
export async function bundleForHermes(entryPath: string): Promise<string> {
  const result = await transformAsync(await bundleScript(entryPath), {
    filename: 'bundle.js',
    sourceType: 'script',
    configFile: false,
    compact: true,
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]],
  });
  if (!result?.code) throw new Error(`Babel returned no code for entryPath ${entryPath}`);
  return result.code;
}
