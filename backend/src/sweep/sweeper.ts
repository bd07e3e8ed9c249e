import {
  type BeforeApplicationShutdown,
  Inject,
  Injectable,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Clock } from '../common/clock.js';
import { LOG, type Log } from '../common/log.js';

const SWEEP_EVERY_MS = 15_000;

/** Handles one batch of what is due, and says whether more may be left. */
export type TimedRule = (now: Date) => Promise<boolean>;

/** Runs the timed rules. Each must be safe to run on many servers at once. */
@Injectable()
export class Sweeper implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly rules = new Map<string, TimedRule>();
  private running: Promise<void> | null = null;
  private stopping = false;

  constructor(
    private readonly clock: Clock,
    @Inject(LOG) private readonly log: Log,
  ) {}

  add(name: string, rule: TimedRule): void {
    this.rules.set(name, rule);
  }

  /** Resolves once all that is due now has been handled. One rule's failure stops no other. */
  async run(): Promise<void> {
    const failures: unknown[] = [];
    for (const [name, rule] of this.rules) {
      try {
        while (!this.stopping && (await rule(this.clock.now())));
      } catch (cause) {
        failures.push(new Error(`The timed rule "${name}" failed`, { cause }));
      }
    }
    if (failures.length > 0) throw new AggregateError(failures, 'The sweep did not finish');
  }

  @Interval(SWEEP_EVERY_MS)
  tick(): void {
    this.running ??= this.run()
      .catch((err: unknown) => this.log.error({ err }, 'sweep failed'))
      .finally(() => (this.running = null));
  }

  onApplicationBootstrap(): void {
    this.tick();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.stopping = true;
    await this.running;
  }
}
