import type { SkiaApi } from '@/imaging/skia';

/** A canvas belongs to its surface, and a rectangle is plain numbers. */
const NOT_OWNED = ['Canvas', 'Rect'];

/** Skia, with a list of the objects that were made through it and not yet disposed of. */
export function watchSkia(real: SkiaApi): { skia: SkiaApi; unreleased(): string[] } {
  const alive = new Map<object, string>();

  function watch<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get(_, key) {
        const member = Reflect.get(target, key);
        if (typeof member !== 'function') return target === real ? watch(Object(member)) : member;
        return (...args: unknown[]) => {
          if (key === 'dispose') alive.delete(target);
          const made = member.apply(target, args);
          const type = made?.__typename__;
          if (!type || NOT_OWNED.includes(type)) return made;
          alive.set(made, type);
          return watch(made);
        };
      },
    });
  }

  return { skia: watch(real), unreleased: () => [...alive.values()] };
}
