import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {KeepItem} from '../../../entities/KeepItem';
import {getItemName} from '../../../entities/KeepItem/ui';
import {GoldBalanceChip} from '../../../entities/Wallet/ui';
import {
  Button,
  darkColors,
  DarkTheme,
  ModalLayer,
  motion,
  spacing,
  TapGuard,
  useLayout,
} from '../../../shared/ui';
import {useBalanceCountdown} from '../hooks/useBalanceCountdown';
import {CelebrationArt} from './CelebrationArt';
import {CelebrationText} from './CelebrationText';

const MAX_CONTENT_WIDTH = 400;

interface PurchaseCelebrationProps {
  item: KeepItem;
  onClose: () => void;
}

/** A component of its own, so that only the chip renders on each frame of the count. */
function AnimatedBalanceChip({spentGold}: {spentGold: number}): ReactElement {
  return <GoldBalanceChip displayedGold={useBalanceCountdown(spentGold)} />;
}

function useArtSize(): number {
  const {width, height, isWide, isLargeText} = useLayout();
  if (isWide) {
    return Math.min(height * 0.85, width * 0.4, MAX_CONTENT_WIDTH);
  }
  const maxHeight = height * (isLargeText ? 0.32 : 0.41);
  return Math.min(width - 2 * spacing.lg, maxHeight, MAX_CONTENT_WIDTH);
}

export function PurchaseCelebration({
  item,
  onClose,
}: PurchaseCelebrationProps): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const insets = useSafeAreaInsets();
  const artSize = useArtSize();
  const safePadding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.lg,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };
  const balance = (
    <View style={styles.balance}>
      <AnimatedBalanceChip spentGold={item.cost} />
    </View>
  );

  return (
    <ModalLayer label={getItemName(item)} onDismiss={onClose}>
      <DarkTheme>
        <Animated.View
          entering={FadeIn.duration(motion.durationMs.medium)}
          exiting={FadeOut.duration(motion.durationMs.medium)}
          style={[styles.screen, isWide && styles.wide, safePadding]}>
          {!isWide && balance}
          <View style={styles.art}>
            <CelebrationArt item={item} size={artSize} />
          </View>
          <View style={[styles.details, isWide && styles.wideDetails]}>
            {isWide && balance}
            <ScrollView contentContainerStyle={styles.text}>
              <CelebrationText item={item} />
            </ScrollView>
            <TapGuard>
              <Button
                variant="reward"
                label={t('common.done')}
                onPress={onClose}
              />
            </TapGuard>
          </View>
        </Animated.View>
      </DarkTheme>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: darkColors.background},
  wide: {flexDirection: 'row'},
  // Above the rays, which are drawn after it.
  balance: {alignSelf: 'flex-end', zIndex: 1},
  art: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  details: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
  },
  wideDetails: {alignSelf: 'stretch', width: '50%'},
  text: {flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xl},
});
