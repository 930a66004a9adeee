type Task = (signal: AbortSignal) => Promise<void>;

/** Runs one task at a time. Requests made during a run are coalesced into one following run. */
export function createSerialTask() {
  let controller = new AbortController();
  let lastRun: Promise<void> = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  return {
    /** Resolves after a run that started after this call. `task` must not reject. */
    request(task: Task): Promise<void> {
      if (waitingRun) return waitingRun;
      const { signal } = controller;
      waitingRun = lastRun = lastRun.then(async () => {
        if (signal.aborted) return;
        waitingRun = null;
        await task(signal);
      });
      return waitingRun;
    },

    /** Resolves once the current run has stopped. */
    abort(): Promise<void> {
      controller.abort();
      controller = new AbortController();
      waitingRun = null;
      return lastRun;
    },
  };
}

export type SerialTask = ReturnType<typeof createSerialTask>;
