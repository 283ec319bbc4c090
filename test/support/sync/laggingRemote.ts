import type { Files } from '@/services/Files';

import { createMemoryFiles } from './memoryFiles';

type Change = (files: Files) => Promise<void>;

/**
 * One device's view of a cloud that works as iCloud does: changes succeed at once on the device,
 * and meet those of the others only at `exchange`.
 */
export function createLaggingRemote(cloud: Files) {
  const view = createMemoryFiles(new Map(), 'view');
  const unsent: Change[] = [];

  function change(apply: Change): Promise<void> {
    unsent.push(apply);
    return apply(view);
  }

  const files: Files = {
    ...view,
    write: (path, bytes) => change((target) => target.write(path, bytes)),
    remove: (path) => change((target) => target.remove(path)),
  };

  async function exchange(): Promise<void> {
    for (const apply of unsent.splice(0)) await apply(cloud);
    await view.remove('');
    for (const path of await cloud.list('')) await view.write(path, await cloud.read(path));
  }

  return { files, exchange };
}
