import {i18n} from '../../../shared/config/i18n';
import type {CommitmentDelayHours} from '../model/settings';

/** "24 hours", "7 days" or "30 days". */
export function formatCommitmentDelay(
  delayHours: CommitmentDelayHours,
): string {
  return i18n.t(`commitment.delays.hours${delayHours}`);
}
