/**
 * Makes a task safe to ask for at any moment. Runs never overlap, and any number of requests
 * during a run cause one more run. The promise settles when no run is left.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let wanted = false;
  let running: Promise<void> | undefined;

  async function runWhileWanted(): Promise<void> {
    try {
      while (wanted) {
        wanted = false;
        await task();
      }
    } finally {
      running = undefined;
    }
  }

  return () => {
    wanted = true;
    running ??= Promise.resolve().then(runWhileWanted);
    return running;
  };
}
