import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { bundleForHermes } from './bundleForHermes';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

const EXECUTABLE_BY_PLATFORM: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};

/**
 * Bundles `entryPath`, runs it in the command-line Hermes VM and returns what it passed to the global `print`.
 * The VM ignores an unhandled promise rejection, so an asynchronous entry must print its own errors.
 */
export async function runInHermes(entryPath: string): Promise<string> {
  const executablePath = getExecutablePath();
  const directory = await mkdtemp(path.join(tmpdir(), 'hireleaf-hermes-'));
  try {
    const bundlePath = path.join(directory, 'bundle.js');
    await writeFile(bundlePath, await bundleForHermes(entryPath));
    const options = { maxBuffer: MAX_OUTPUT_BYTES };
    const { stdout } = await promisify(execFile)(executablePath, ['-O', '-w', bundlePath], options);
    return stdout;
  } finally {
    await rm(directory, { recursive: true });
  }
}

function getExecutablePath(): string {
  const platform = `${process.platform}-${process.arch}`;
  const executable = EXECUTABLE_BY_PLATFORM[platform];
  if (!executable) throw new Error(`hermes-engine-cli has no executable for platform ${platform}`);
  return require.resolve(`hermes-engine-cli/${executable}`);
}
