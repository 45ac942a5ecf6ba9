import type {TimePicker} from '../../src/shared/device';
import type {AppProcess} from './AppProcess';
import type {Environment} from './environment';

export interface TimePickerDialog {
  initialTime: string;
  is24HourFormat: boolean;
}

export class SimulatedTimePicker {
  openDialog: TimePickerDialog | null = null;
  private resolveDialog: ((time: string | null) => void) | null = null;
  private readonly queuedAnswers: (string | null)[] = [];
  private readonly environment: Environment;

  constructor(environment: Environment) {
    this.environment = environment;
  }

  /** The next dialog closes at once with `time`, or is dismissed if `time` is null. */
  queueAnswer(time: string | null): void {
    this.queuedAnswers.push(time);
  }

  closeDialog(time: string | null): void {
    this.resolveDialog?.(time);
    this.resolveDialog = null;
    this.openDialog = null;
  }

  createService(process: AppProcess): TimePicker {
    return {
      pickTime: (initialTime, is24HourFormat) =>
        process.runRequest(() =>
          this.showDialog({initialTime, is24HourFormat}),
        ),
    };
  }

  private showDialog(dialog: TimePickerDialog): Promise<string | null> {
    this.closeDialog(null);
    const queuedAnswer = this.queuedAnswers.shift();
    if (queuedAnswer !== undefined) {
      return Promise.resolve(queuedAnswer);
    }
    return new Promise(resolve => {
      this.openDialog = dialog;
      this.resolveDialog = resolve;
      this.environment.notifyObservers();
    });
  }
}
