type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A task that awaits its own queue deadlocks. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    // A rejection belongs to the caller of the previous task, so the next one runs either way.
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
