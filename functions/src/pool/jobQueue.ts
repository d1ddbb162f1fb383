export type Priority = "pro" | "free";

export interface Caller {
  address: string;
  installId: string;
  priority: Priority;
}

/** The most jobs that may wait in each scope. */
export interface QueueLimits {
  perInstall: number;
  /** An install id is unauthenticated, so this is the limit that a caller cannot avoid. */
  perAddress: number;
  total: number;
}

/** After this many Pro jobs have overtaken a free one, the free one runs. */
const MAX_CONSECUTIVE_PRO_JOBS = 3;

/** A bounded priority queue. Jobs of equal priority leave in order of arrival. */
export class JobQueue<Job extends Caller> {
  private readonly limits: QueueLimits;
  private jobs: Job[] = [];
  private consecutiveProCount = 0;

  constructor(limits: QueueLimits) {
    this.limits = limits;
  }

  /** Adds `job`. Over a limit, removes and returns the scope's newest free job, or else `job`. */
  enqueue(job: Job): Job | undefined {
    this.jobs.push(job);
    const scopeJobs = this.findScopeOverLimit(job);
    if (!scopeJobs) return undefined;
    const shedJob = scopeJobs.findLast(({ priority }) => priority === "free") ?? job;
    this.remove(shedJob);
    return shedJob;
  }

  dequeue(): Job | undefined {
    const proJob = this.jobs.find(({ priority }) => priority === "pro");
    const freeJob = this.jobs.find(({ priority }) => priority === "free");
    const isProOvertaking =
      proJob !== undefined &&
      freeJob !== undefined &&
      this.consecutiveProCount < MAX_CONSECUTIVE_PRO_JOBS;
    this.consecutiveProCount = isProOvertaking ? this.consecutiveProCount + 1 : 0;

    const nextJob = isProOvertaking ? proJob : (freeJob ?? proJob);
    if (nextJob) this.remove(nextJob);
    return nextJob;
  }

  remove(job: Job): void {
    this.jobs = this.jobs.filter((other) => other !== job);
  }

  /** The scopes are nested, so shedding from the narrowest one satisfies the wider ones too. */
  private findScopeOverLimit({ address, installId }: Caller): Job[] | undefined {
    const addressJobs = this.jobs.filter((job) => job.address === address);
    const installJobs = addressJobs.filter((job) => job.installId === installId);
    if (installJobs.length > this.limits.perInstall) return installJobs;
    if (addressJobs.length > this.limits.perAddress) return addressJobs;
    if (this.jobs.length > this.limits.total) return this.jobs;
    return undefined;
  }
}
