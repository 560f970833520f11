/** Called whenever the queue picks its next task, so a waiting task's priority can change. */
export type IsLowPriority = () => boolean;

type EnqueueTask = <Result>(
  task: () => Promise<Result>,
  isLowPriority?: IsLowPriority,
) => Promise<Result>;

interface PendingTask {
  /** Never rejects: a failure goes to the caller that enqueued the task. */
  runTask: () => Promise<void>;
  isLowPriority?: IsLowPriority;
}

/**
 * Runs tasks one at a time and in order, except that low-priority tasks wait for all the others. A
 * task that awaits its own queue deadlocks.
 */
export function createTaskQueue(): EnqueueTask {
  const pendingTasks: PendingTask[] = [];
  let lastRun = Promise.resolve();

  async function runNextTask(): Promise<void> {
    const index = pendingTasks.findIndex(({ isLowPriority }) => !isLowPriority?.());
    const [nextTask] = pendingTasks.splice(index === -1 ? 0 : index, 1);
    await nextTask?.runTask();
  }

  return (task, isLowPriority) =>
    new Promise((resolve, reject) => {
      pendingTasks.push({
        runTask: () => Promise.resolve().then(task).then(resolve, reject),
        isLowPriority,
      });
      lastRun = lastRun.then(runNextTask);
    });
}
