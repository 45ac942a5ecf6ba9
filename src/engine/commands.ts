import type {Random} from '../shared/device';
import type {Calendar} from '../shared/lib/time';
import type {EngineState} from './engineState';

export interface CommandContext {
  calendar: Calendar;
  random: Random;
}

/** A pure state change that the user asked for. It returns `state` itself to refuse. */
export type Command = (
  state: EngineState,
  context: CommandContext,
) => EngineState;

/** `failed` leaves the state as it was, and the engine has emitted `saveFailed`. */
export type CommandResult = 'applied' | 'unchanged' | 'failed';
