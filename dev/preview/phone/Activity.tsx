import {memo, type ComponentType, type ReactElement} from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {DisplayContext} from '../../../src/shared/ui/display';
import {displaySettings} from '../displaySettings';
import {useObservable} from '../observable';
import {
  StatusBarStackContext,
  type StatusBarStack,
} from '../standIns/statusBar';
import type {PhoneLayout} from '../usePhoneLayout';

interface ActivityProps {
  testId: string;
  Root: ComponentType;
  /** A hidden activity stays mounted, and leaves the accessibility tree. */
  isVisible: boolean;
  layout: PhoneLayout;
  statusBarStack: StatusBarStack;
}

function ActivityView({
  testId,
  Root,
  isVisible,
  layout,
  statusBarStack,
}: ActivityProps): ReactElement {
  const display = useObservable(displaySettings);
  return (
    <div
      className="layer activity"
      data-testid={testId}
      inert={!isVisible}
      aria-hidden={!isVisible}>
      <SafeAreaFrameContext value={layout.frame}>
        <SafeAreaInsetsContext value={layout.insets}>
          <DisplayContext value={display}>
            <StatusBarStackContext value={statusBarStack}>
              <Root />
            </StatusBarStackContext>
          </DisplayContext>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </div>
  );
}

/** Hosts one of the app's React roots. Memoised, so that a tick of the clock does not render it. */
export const Activity = memo(ActivityView);
