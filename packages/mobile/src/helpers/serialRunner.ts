// Runs asynchronous tasks one at a time, in call order.

export type SerialRunner = (task: () => Promise<void>) => Promise<void>;

/** A rejected task rejects its own call only. */
export function createSerialRunner(): SerialRunner {
  let lastTask = Promise.resolve();
  return task => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
