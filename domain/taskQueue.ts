/** Returns a function that runs tasks one at a time, in call order. A rejected task does not stop later ones. */
export function createTaskQueue() {
  let queueTail: Promise<unknown> = Promise.resolve();

  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task, task);
    queueTail = result;
    return result;
  };
}
