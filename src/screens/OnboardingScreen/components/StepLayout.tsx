import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {Text, motion, spacing} from '../../../shared/ui';
import {HEADER_HEIGHTS, IllustratedScreen} from '../../../shared/ui/art';
import {StepIndicator} from './StepIndicator';

const fadeIn = FadeIn.duration(motion.durationMs.long);

interface StepLayoutProps {
  stepNumber: number;
  figure: ReactNode;
  title: string;
  message?: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  stepNumber,
  figure,
  title,
  message,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  return (
    <IllustratedScreen
      headerHeight={HEADER_HEIGHTS.onboarding}
      headerContent={<StepIndicator stepNumber={stepNumber} />}
      centerFigure={
        <Animated.View entering={fadeIn} style={StyleSheet.absoluteFill}>
          {figure}
        </Animated.View>
      }
      padding={spacing.xl}
      footer={footer}>
      <Animated.View entering={fadeIn} style={styles.content}>
        <View style={styles.texts}>
          <Text role="heading" variant="headlineMedium">
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="bodyLarge" color="onSurfaceVariant">
              {message}
            </Text>
          )}
        </View>
        {children}
      </Animated.View>
    </IllustratedScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
  texts: {gap: spacing.sm},
});
