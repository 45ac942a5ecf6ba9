import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {useAppSelector} from '../../../shared/hooks';
import {Icon, Text, useLayout} from '../../../shared/ui';
import {selectBlockDescription} from '../lib/blockDescription';
import {AppChip} from './AppChip';
import {BlockActions} from './BlockActions';
import {GateScene} from './GateScene';
import {Message, MessageLine} from './Message';
import {CHIP_ROW_HEIGHT, SceneLayout} from './SceneLayout';

export function LimitReachedStep({
  app,
}: {
  app: WatchedApp;
}): ReactElement | null {
  const {isNarrow} = useLayout();
  const description = useAppSelector(
    state => selectBlockDescription(state, app.id),
    shallowEqual,
  );
  if (!description) {
    return null;
  }
  const {
    title,
    reasonMarkup,
    note,
    chipDetail,
    isCurfew,
    acceptCaption,
    canExtend,
    leavingOutcome,
  } = description;

  return (
    <SceneLayout
      scene={
        <GateScene
          pose={isCurfew ? 'guard' : 'halt'}
          topClearance={CHIP_ROW_HEIGHT}
        />
      }
      chip={
        <AppChip app={app}>
          {isCurfew && (
            <Icon name="moon-waning-crescent" size={16} color="curfew" />
          )}
          {chipDetail !== null && (
            <Text
              color={isCurfew ? 'onCurfewContainer' : 'onSurfaceVariant'}
              // The reason below repeats the figure at full size.
              maxFontSizeMultiplier={isNarrow ? 1 : 1.2}
              style={styles.chipDetail}>
              {chipDetail}
            </Text>
          )}
        </AppChip>
      }>
      <Message title={title}>
        <MessageLine
          markup={reasonMarkup}
          emphasisColor={isCurfew ? 'onCurfewContainer' : 'onSurface'}
        />
        <MessageLine markup={note} />
      </Message>
      <BlockActions
        acceptCaption={acceptCaption}
        canExtend={canExtend}
        leavingOutcome={leavingOutcome}
      />
    </SceneLayout>
  );
}

const styles = StyleSheet.create({chipDetail: {flexShrink: 0}});
