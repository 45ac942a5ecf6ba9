import type {PreviewDriver} from '../driver/PreviewDriver';
import type {PreviewSetup} from '../preview/currentPhone';

/** One entry of the catalogue. Each file in `states/` exports an array of them as `states`. */
export interface ScreenState {
  /** In kebab case. The file's name is put before it. */
  name: string;
  /** Also pictured at 320 dp, in landscape and at 200% text. */
  isMain?: boolean;
  /**
   * The state does not survive a wait or a resize (a toast, a scroll position), so it is arranged
   * again for each variant.
   */
  isTransient?: boolean;
  /** The phone that the state starts from. By default onboarding is done and no app is watched. */
  setup?: PreviewSetup;
  /** Reaches the state, and waits for something that only this state shows. */
  arrange(preview: PreviewDriver): Promise<void>;
}
