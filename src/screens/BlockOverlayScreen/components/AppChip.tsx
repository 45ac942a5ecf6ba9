import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {AppIcon, HeaderChip} from '../../../shared/ui';

export function AppChip({
  app,
  children,
}: {
  app: WatchedApp;
  children?: ReactNode;
}): ReactElement {
  return (
    <HeaderChip
      label={app.label}
      leading={<AppIcon uri={app.iconUri} label={app.label} size={28} />}
      style={styles.chip}>
      {children}
    </HeaderChip>
  );
}

const styles = StyleSheet.create({chip: {flexShrink: 1}});
