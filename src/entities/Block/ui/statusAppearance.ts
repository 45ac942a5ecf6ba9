import type {IconName, Tone} from '../../../shared/ui';
import type {AppStatus} from '../model/appStatus';

interface StatusAppearance {
  tone: Tone;
  icon: IconName;
}

export const STATUS_APPEARANCES: Record<AppStatus, StatusAppearance> = {
  locked: {tone: 'error', icon: 'lock'},
  curfew: {tone: 'curfew', icon: 'moon-waning-crescent'},
  limitReached: {tone: 'error', icon: 'timer-sand'},
  free: {tone: 'success', icon: 'check-circle'},
};
