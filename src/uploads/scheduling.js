const EVIDENCE_ACTIONS = ['startSession', 'endSession', 'uploadFile'];

/** Whether the server would refuse `job` until `otherJob`, of the same case, is done. */
const dependsOn = (job, otherJob) => {
  switch (job.action) {
    case 'endSession':
    case 'uploadFile':
      return (
        otherJob.action === 'startSession' &&
        otherJob.sequence < job.sequence &&
        (job.sessionId === null || job.sessionId === otherJob.sessionId)
      );
    case 'completeCase':
      // A photo added later can replace a deleted one, so later evidence counts too.
      return EVIDENCE_ACTIONS.includes(otherJob.action);
    case 'forwardCase':
      return otherJob.id !== job.id;
    default:
      return false;
  }
};

/**
 * Returns the oldest job that can run, from `jobs` in sequence order.
 * A job in backoff blocks the later jobs of its case. A failed job blocks only
 * the jobs that depend on it.
 */
export const findNextJob = (jobs, isInBackoff) => {
  const heldCaseIds = new Set();
  return jobs.find(job => {
    if (job.state === 'failed') {
      return false;
    }
    if (isInBackoff(job)) {
      heldCaseIds.add(job.caseId);
    }
    return (
      !heldCaseIds.has(job.caseId) &&
      !jobs.some(other => other.caseId === job.caseId && dependsOn(job, other))
    );
  });
};
