import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../..');

/** Runs Expo's command line as a release build would, and returns what it printed. */
export function runExpo(args: string[], cwd = PROJECT_ROOT): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Makes the iOS and Android release bundles, and lists the source files in either. */
export function listBundledFiles(): string[] {
  const out = mkdtempSync(join(tmpdir(), 'flatleaf-bundles-'));
  try {
    runExpo([
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      out,
    ]);
    const maps = readdirSync(out, { recursive: true, encoding: 'utf8' }).filter((file) =>
      file.endsWith('.map'),
    );
    const files = maps.flatMap(
      (map): string[] => JSON.parse(readFileSync(join(out, map), 'utf8')).sources,
    );
    return [...new Set(files)];
  } finally {
    rmSync(out, { recursive: true, force: true });
  }
}
