import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {DurationSheet} from '../../../features/Quest';
import {useLayout} from '../../../shared/ui';
import {NightBackdrop} from '../../../shared/ui/art';
import {GateScene} from './GateScene';

/** What the sheet covers at the default text size, without the bottom inset. */
const SHEET_HEIGHT = 440;

export function DurationStep({app}: {app: WatchedApp}): ReactElement {
  const {height, isWide} = useLayout();
  const insets = useSafeAreaInsets();
  const sceneHeight = Math.max(0, height - insets.bottom - SHEET_HEIGHT);

  return (
    <>
      {/* In landscape the sheet would hide the knight. */}
      {isWide ? (
        <NightBackdrop />
      ) : (
        <View style={{height: sceneHeight}}>
          <GateScene pose="salute" isCropped />
        </View>
      )}
      <DurationSheet app={app} />
    </>
  );
}
