import type {PreviewDriver} from '../../driver/PreviewDriver';
import type {ScreenState} from '../screenState';

const CLIPS = 'com.example.clips';
const watchedApps = {[CLIPS]: {sittingLimitMin: 1}};

/** Sets an app's label to an object, which React throws on when it renders it. */
function corruptAppLabel(preview: PreviewDriver): Promise<unknown> {
  return preview.runInPage(
    ({harness}, appId) =>
      harness.app.engine.runEnforcement(state => ({
        ...state,
        watchedApps: {
          [appId]: {...state.watchedApps[appId]!, label: {} as string},
        },
      })),
    CLIPS,
  );
}

export const states: ScreenState[] = [
  {
    name: 'splash',
    async arrange(preview) {
      // The simulated storage answers at once, so the status is set by hand.
      await preview.runInPage(({harness}) => {
        harness.app.store.dispatch({
          type: 'engine/stateCommitted',
          payload: {loadStatus: 'loading'},
        });
      });
      await preview.app.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'unreadable-data',
    isMain: true,
    setup: {storageItems: {rules: '{"version":1,"da', wallet: '[]'}},
    arrange: ({app}) => app.getByText('Some data was lost').waitFor(),
  },
  {
    name: 'newer-version',
    isMain: true,
    setup: {storageItems: {rules: '{"version":99,"data":{}}'}},
    arrange: ({app}) => app.getByText('A newer version').waitFor(),
  },
  {
    name: 'read-failed',
    async arrange(preview) {
      await preview.startPhone({faults: {failingReadCount: 1000}});
      await preview.app.getByRole('button', {name: 'Try again'}).click();
      await preview.app.getByText('It still did not open').waitFor();
      preview.takeConsoleProblems();
    },
  },
  {
    name: 'unexpected-error',
    setup: {watchedApps},
    async arrange(preview) {
      await corruptAppLabel(preview);
      await preview.app.getByRole('button', {name: 'Restart'}).waitFor();
      preview.takeConsoleProblems();
    },
  },
  {
    name: 'unexpected-overlay-error',
    isMain: true,
    setup: {watchedApps},
    async arrange(preview) {
      await preview.spendTimeInApp(CLIPS, 60_000);
      await corruptAppLabel(preview);
      await preview.overlay.getByRole('button', {name: 'Restart'}).waitFor();
      preview.takeConsoleProblems();
    },
  },
];
