import { createTaskQueue } from './task-queue';

let enqueueTask;
let taskNames;

function enqueueNamedTask(name, isLowPriority) {
  return enqueueTask(async () => taskNames.push(name), isLowPriority);
}

beforeEach(() => {
  enqueueTask = createTaskQueue();
  taskNames = [];
});

it('runs low-priority tasks last, each priority in order', async () => {
  await Promise.all([
    enqueueNamedTask('low 1', () => true),
    enqueueNamedTask('normal 1'),
    enqueueNamedTask('low 2', () => true),
    enqueueNamedTask('normal 2'),
  ]);

  expect(taskNames).toEqual(['normal 1', 'normal 2', 'low 1', 'low 2']);
});

it('moves a task forward when its priority rises while it waits', async () => {
  let isLowPriority = true;

  await Promise.all([
    enqueueTask(async () => (isLowPriority = false)),
    enqueueNamedTask('low', () => true),
    enqueueNamedTask('raised', () => isLowPriority),
  ]);

  expect(taskNames).toEqual(['raised', 'low']);
});

it('rejects only the task that throws', async () => {
  const results = await Promise.allSettled([
    enqueueTask(() => {
      throw new Error('Injected task failure');
    }),
    enqueueNamedTask('next'),
  ]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
