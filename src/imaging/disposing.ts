interface Disposable {
  dispose(): void;
}

/** Hands a Skia object to the enclosing scope, and returns it. */
export type Own = <T extends Disposable>(object: T) => T;

function createScope() {
  const owned: Disposable[] = [];
  const own: Own = (object) => {
    owned.push(object);
    return object;
  };
  const disposeAll = () => owned.reverse().forEach((object) => object.dispose());
  return { own, disposeAll };
}

/**
 * Skia's memory is not the garbage collector's, and a page holds tens of megabytes of it.
 * Whatever `work` passes to `own` is released when it returns or throws.
 */
export function disposing<Result>(work: (own: Own) => Result): Result {
  const { own, disposeAll } = createScope();
  try {
    return work(own);
  } finally {
    disposeAll();
  }
}

export async function disposingAsync<Result>(work: (own: Own) => Promise<Result>): Promise<Result> {
  const { own, disposeAll } = createScope();
  try {
    return await work(own);
  } finally {
    disposeAll();
  }
}
