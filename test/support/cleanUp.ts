import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const tasks: (() => unknown)[] = [];

afterEach(async () => {
  for (const task of tasks.splice(0).reverse()) await task();
});

/** Runs when the current test ends, latest first. */
export function afterThisTest(task: () => unknown): void {
  tasks.push(task);
}

export function makeTemporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'flatleaf-test-'));
  afterThisTest(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}
