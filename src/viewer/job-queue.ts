export type Job = (signal: AbortSignal) => Promise<void>;

/** This class runs jobs one after another. */
export class JobQueue {
  private cancelled = new AbortController();
  private last = Promise.resolve();
  private readonly unfinished = new Set<Job>();

  /** @param run This runs a job, and never rejects. */
  constructor(private readonly run: (job: Job, signal: AbortSignal) => Promise<void>) {}

  /** Resolves once the job has ended in any way. A job that is already in the queue is not added again. */
  add(job: Job): Promise<void> {
    if (this.unfinished.has(job)) return this.last;
    const { signal } = this.cancelled;
    this.unfinished.add(job);
    this.last = this.last.then(async () => {
      if (!signal.aborted) await this.run(job, signal);
      if (!signal.aborted) this.unfinished.delete(job);
    });
    return this.last;
  }

  /** Aborts the running job and drops the waiting ones. */
  cancel(): void {
    this.cancelled.abort();
    this.cancelled = new AbortController();
    this.unfinished.clear();
  }
}
