/**
 * Returns a function that runs `task`, never twice at once. Calls made during
 * a run share one follow-up run, or that run's error.
 */
export const createSingleFlight = task => {
  let currentRun = null;
  let nextRun = null;

  const runTask = () => {
    if (!currentRun) {
      currentRun = task().finally(() => {
        currentRun = null;
        nextRun = null;
      });
      return currentRun;
    }
    nextRun ??= currentRun.then(runTask);
    return nextRun;
  };

  return runTask;
};
