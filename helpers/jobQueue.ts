/** Returns a function that runs each job once the previous one has resolved or rejected. */
export const createJobQueue = () => {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (runJob: () => Promise<unknown>): Promise<unknown> => {
    lastJob = lastJob.then(runJob, runJob);
    return lastJob;
  };
};
