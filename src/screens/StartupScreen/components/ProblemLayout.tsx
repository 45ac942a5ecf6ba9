import type {ReactElement, ReactNode} from 'react';
import {Text, spacing} from '../../../shared/ui';
import {
  HEADER_HEIGHTS,
  IllustratedScreen,
  Knight,
} from '../../../shared/ui/art';

interface ProblemLayoutProps {
  title: string;
  message: string;
  /** One of `HEADER_HEIGHTS`. */
  headerHeight?: number;
  footer: ReactNode;
  children?: ReactNode;
}

export function ProblemLayout({
  title,
  message,
  headerHeight = HEADER_HEIGHTS.onboarding,
  footer,
  children,
}: ProblemLayoutProps): ReactElement {
  return (
    <IllustratedScreen
      headerHeight={headerHeight}
      centerFigure={<Knight pose="rest" />}
      padding={spacing.xl}
      footer={footer}>
      <Text role="heading" variant="headlineMedium">
        {title}
      </Text>
      <Text variant="bodyLarge" color="onSurfaceVariant">
        {message}
      </Text>
      {children}
    </IllustratedScreen>
  );
}
