import type {ReactElement, ReactNode, Ref} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../../hooks';
import {spacing} from '../../theme';
import {
  IllustratedHeader,
  type IllustratedHeaderProps,
} from './IllustratedHeader';
import {StatusBarScrim, useScrimScroll} from './StatusBarScrim';
import {useStyles} from './styles';
import {useSidePadding} from './useSidePadding';

interface IllustratedScreenProps extends IllustratedHeaderProps {
  /** The panel's content. */
  children: ReactNode;
  /** Buttons above the bottom inset. A screen with no footer relies on the tab bar to clear that inset. */
  footer?: ReactNode;
  /** At the sides of the screen and the top of the panel, in dp. */
  padding?: number;
  scrollRef?: Ref<Animated.ScrollView>;
}

/** An illustrated header and a rounded panel that scroll together. */
export function IllustratedScreen({
  children,
  footer,
  padding = spacing.lg,
  scrollRef,
  ...header
}: IllustratedScreenProps): ReactElement {
  const styles = useStyles();
  const {isLandscape, isLargeText} = useLayout();
  const sidePadding = useSidePadding(padding);
  const {scrimOpacity, handleScroll} = useScrimScroll();
  const panelPadding = {paddingTop: padding};
  const footerInset = {paddingBottom: useSafeAreaInsets().bottom + spacing.sm};
  // A pinned footer would leave too little of the window for the content.
  const isFooterPinned = !isLandscape && !isLargeText;
  const footerView = footer && (
    <View style={[styles.footer, sidePadding, footerInset]}>{footer}</View>
  );

  return (
    <View style={styles.screen}>
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}>
        <IllustratedHeader {...header} sidePadding={sidePadding} />
        <View
          style={[styles.panel, styles.screenPanel, sidePadding, panelPadding]}>
          {children}
        </View>
        {!isFooterPinned && footerView}
      </Animated.ScrollView>
      {isFooterPinned && footerView}
      <StatusBarScrim opacity={scrimOpacity} />
    </View>
  );
}
