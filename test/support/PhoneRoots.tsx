import {memo, useSyncExternalStore, type ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  getVisibleActivity,
  useLiveMainActivity,
  type PhoneHarness,
} from '../../dev/harness';
import {PhoneDisplayProvider} from '../../src/shared/ui/display';

const styles = StyleSheet.create({hidden: {display: 'none'}});

// Memoised: on a phone, a change of the device's state does not render the root again.
const Activity = memo(({Root}: {Root: ComponentType}) => (
  <PhoneDisplayProvider>
    <Root />
  </PhoneDisplayProvider>
));

/** The app's two roots, as Android shows them. Queries skip the main root while it is hidden. */
export function PhoneRoots({harness}: {harness: PhoneHarness}) {
  const {device} = harness;
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const activity = getVisibleActivity(state);
  const hasMainActivity = useLiveMainActivity(state);
  const {MainRoot, OverlayRoot} = harness.app;

  return (
    <View>
      {hasMainActivity && (
        <View
          key={state.processId}
          style={activity !== 'main' && styles.hidden}>
          <Activity Root={MainRoot} />
        </View>
      )}
      {activity === 'overlay' && <Activity Root={OverlayRoot} />}
    </View>
  );
}
