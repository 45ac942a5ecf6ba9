import {MINUTE_MS, type ElapsedTime} from '../../shared/lib/time';
import type {EngineState} from '../engineState';
import type {RecordRepository} from './RecordRepository';
import {hasUserData, needsImmediateWrite} from './writePolicy';

const ROUTINE_WRITE_INTERVAL_MS = MINUTE_MS;

/** Stores enforcement after it has taken effect, so that a slow or failed write delays no block. */
export class BackgroundWriter {
  private nextWriteAt: ElapsedTime = -Infinity;

  constructor(private readonly repository: RecordRepository) {}

  /** Makes the next run write, whatever it changes. */
  requestWrite(): void {
    this.nextWriteAt = -Infinity;
  }

  /** `previous` is the state after the last run, or the state that an edit has just stored. */
  async writeIfDue(previous: EngineState, next: EngineState): Promise<void> {
    const isDue =
      next.time.nowAt >= this.nextWriteAt ||
      needsImmediateWrite(previous, next);
    if (isDue && hasUserData(next)) {
      this.recordWrite(next);
      if (!(await this.repository.saveState(next))) {
        this.requestWrite();
      }
    }
  }

  recordWrite(state: EngineState): void {
    this.nextWriteAt = state.time.nowAt + ROUTINE_WRITE_INTERVAL_MS;
  }
}
