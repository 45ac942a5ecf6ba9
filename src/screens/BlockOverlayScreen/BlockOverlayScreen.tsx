import type {ReactElement} from 'react';
import {StatusBar, View} from 'react-native';
import {selectOverlayStep} from '../../entities/Block';
import {useAppSelector, useDevice} from '../../shared/hooks';
import {
  createStyleHook,
  KeyboardSafeView,
  TapGuard,
  useBackHandler,
} from '../../shared/ui';
import {CurrentStep} from './components/CurrentStep';

export function BlockOverlayScreen(): ReactElement {
  const styles = useStyles();
  const {overlayHost} = useDevice();
  const app = useAppSelector(({overlay, watchedApps}) =>
    overlay.appId === null ? undefined : watchedApps[overlay.appId],
  );
  const step = useAppSelector(state =>
    app ? selectOverlayStep(state, app.id) : null,
  );
  // Behind the cover window, the entrance, the tap guard and a memory sequence would run unseen.
  const isCovered = useAppSelector(state => state.overlay.isCovered);
  useBackHandler(() => overlayHost.navigateHome());

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <KeyboardSafeView>
        {app && step && !isCovered && (
          // The key restarts the guard and the entrance at each step.
          <TapGuard key={`${app.id}/${step}`} style={styles.screen}>
            <CurrentStep app={app} step={step} />
          </TapGuard>
        )}
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
}));
