import { type Caller, JobQueue, type QueueLimits } from "./jobQueue";
import { ExtractionError } from "../extractionError";

export interface SchedulerOptions {
  concurrency: number;
  queueLimits: QueueLimits;
  queueTimeoutMs: number;
}

interface WaitingJob extends Caller {
  start(): void;
  shed(): void;
}

/** Runs at most `concurrency` tasks at once, and the others in the order of a `JobQueue`. */
export class Scheduler {
  private readonly options: SchedulerOptions;
  private readonly queue: JobQueue<WaitingJob>;
  private runningCount = 0;

  constructor(options: SchedulerOptions) {
    this.options = options;
    this.queue = new JobQueue(options.queueLimits);
  }

  /** Rejects with the code `busy`, without calling `task`, if the job is shed or waits too long. */
  async runTask<Result>(caller: Caller, task: () => Promise<Result>): Promise<Result> {
    await this.acquireSlot(caller);
    try {
      return await task();
    } finally {
      this.releaseSlot();
    }
  }

  private acquireSlot(caller: Caller): Promise<void> {
    if (this.runningCount < this.options.concurrency) {
      this.runningCount += 1;
      return Promise.resolve();
    }
    return new Promise((resolve, reject) => {
      const job: WaitingJob = {
        ...caller,
        start: () => {
          clearTimeout(timer);
          resolve();
        },
        shed: () => {
          clearTimeout(timer);
          const message = `The job exceeded a queue limit or the queue timeout of ${this.options.queueTimeoutMs} ms.`;
          reject(new ExtractionError("busy", message));
        },
      };
      const timer = setTimeout(() => {
        this.queue.remove(job);
        job.shed();
      }, this.options.queueTimeoutMs);

      const shedJob = this.queue.enqueue(job);
      shedJob?.shed();
    });
  }

  private releaseSlot(): void {
    const nextJob = this.queue.dequeue();
    if (nextJob) nextJob.start();
    else this.runningCount -= 1;
  }
}
