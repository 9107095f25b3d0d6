/** Returns a function that runs tasks one at a time, in call order, even after one rejects. */
export function createTaskQueue(): (task: () => Promise<void>) => Promise<void> {
  let lastTask = Promise.resolve();
  return (task) => (lastTask = lastTask.then(task, task));
}
