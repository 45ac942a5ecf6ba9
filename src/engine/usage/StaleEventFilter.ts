import type {ForegroundEvent} from '../../entities/Foreground';

function getEventKey(event: ForegroundEvent, wallOffsetMs: number): string {
  return [
    event.at + wallOffsetMs,
    event.type,
    event.packageName,
    event.className,
  ].join();
}

/**
 * If the clock moves back and the stored events do not move with it, some of them lie in the
 * future. This filter keeps them from counting a second time when the clock reaches them again.
 */
export class StaleEventFilter {
  private readonly staleKeys = new Set<string>();

  markStale(events: readonly ForegroundEvent[], wallOffsetMs: number): void {
    for (const event of events) {
      this.staleKeys.add(getEventKey(event, wallOffsetMs));
    }
  }

  removeStale(
    events: ForegroundEvent[],
    wallOffsetMs: number,
  ): ForegroundEvent[] {
    return this.staleKeys.size === 0
      ? events
      : events.filter(
          event => !this.staleKeys.has(getEventKey(event, wallOffsetMs)),
        );
  }
}
