import { openApp } from '@/store/openApp';

import { launch, settle, type TestApp } from './testApp';
import type { TestServices } from './testServices';
import { createFakeClock } from '../fakes/clock';
import { createFakeLifecycle } from '../fakes/lifecycle';

const NEVER = new Promise<never>(() => {});

/**
 * Services that stop dead at their `fatalWrite`th write: a file being written is left half done,
 * an open transaction is lost, and no call ever returns, so no `catch` or `finally` tidies up.
 */
function mortal(services: TestServices, fatalWrite: number, onKilled: () => void): TestServices {
  const { files, cache, sql, preferences, photos } = services;
  const underWay: Promise<unknown>[] = [];
  let writes = 0;
  const isDead = () => writes >= fatalWrite;

  function whileAlive<Result>(call: () => Promise<Result>): Promise<Result> {
    if (isDead()) return NEVER;
    const result = call();
    underWay.push(result);
    return result.finally(() => isDead() && NEVER);
  }

  async function write(call: () => Promise<void>, partly?: () => Promise<void>): Promise<void> {
    if (isDead() || ++writes < fatalWrite) return whileAlive(call);
    await Promise.allSettled([...underWay, partly?.(), sql.exec('ROLLBACK')]);
    onKilled();
    return NEVER;
  }

  const mortalFiles = (real: typeof files): typeof files => ({
    ...real,
    moveIn: (uri, path) => write(() => real.moveIn(uri, path)),
    copy: (from, to) => write(() => real.copy(from, to)),
    remove: (path) => write(() => real.remove(path)),
    write: (path, bytes) =>
      write(
        () => real.write(path, bytes),
        () => real.write(path, bytes.slice(0, bytes.length / 2)),
      ),
  });

  return {
    ...services,
    clock: createFakeClock(),
    lifecycle: createFakeLifecycle(),
    files: mortalFiles(files),
    cache: { ...mortalFiles(cache), remove: (path) => whileAlive(() => cache.remove(path)) },
    photos: {
      ...photos,
      toUprightJpeg: (uri, longSide) => whileAlive(() => photos.toUprightJpeg(uri, longSide)),
    },
    preferences: {
      ...preferences,
      setItem: (key, value) => write(() => preferences.setItem(key, value)),
    },
    sql: {
      ...sql,
      exec: (script) => (script === 'COMMIT' ? write : whileAlive)(() => sql.exec(script)),
      run: (statement, parameters) => whileAlive(() => sql.run(statement, parameters)),
      all: (query, parameters) => whileAlive(() => sql.all(query, parameters)),
    },
  };
}

/**
 * Launches the app, kills it at the given write of `story`, and returns it launched again.
 * Returns null if the story has fewer writes than that.
 */
export async function killAtWrite(
  services: TestServices,
  fatalWrite: number,
  story: (app: TestApp) => Promise<void>,
): Promise<TestApp | null> {
  async function live(doomed: TestServices): Promise<void> {
    const app = { ...(await openApp(doomed)), services: doomed };
    await settle(app);
    await story(app);
    await settle(app);
  }

  const wasKilled = await new Promise<boolean>((resolve, reject) => {
    const doomed = mortal(services, fatalWrite, () => resolve(true));
    live(doomed).then(() => resolve(false), reject);
  });
  if (!wasKilled) return null;

  const app = await launch(services);
  await settle(app);
  return app;
}
