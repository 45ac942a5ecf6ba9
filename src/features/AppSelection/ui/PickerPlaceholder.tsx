import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  EmptyState,
  IconTile,
  Skeleton,
  spacing,
} from '../../../shared/ui';

const SKELETON_LABEL_WIDTHS = [120, 88, 148, 104, 132, 80, 116];

interface PickerPlaceholderProps {
  status: 'loading' | 'failed' | 'loaded';
  /** The phone has apps, so the list is empty because of the search. */
  hasApps: boolean;
  onRetry: () => void;
}

function SkeletonRows(): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {SKELETON_LABEL_WIDTHS.map(width => (
        <View key={width} style={styles.skeletonRow}>
          <Skeleton width={44} height={44} />
          <View style={styles.skeletonLines}>
            <Skeleton width={width} height={14} />
            <Skeleton width={64} height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

export function PickerPlaceholder({
  status,
  hasApps,
  onRetry,
}: PickerPlaceholderProps): ReactElement {
  const {t} = useTranslation();
  const emptyReason = hasApps ? 'noMatch' : 'noApps';

  switch (status) {
    case 'loading':
      return <SkeletonRows />;
    case 'failed':
      return (
        <EmptyState
          illustration={
            <IconTile
              icon="alert-circle-outline"
              tone="error"
              size={64}
              isRound
            />
          }
          title={t('appPicker.loadError.title')}
          message={t('appPicker.loadError.message')}
          action={
            <Button
              label={t('common.retry')}
              variant="tonal"
              icon="refresh"
              onPress={onRetry}
            />
          }
        />
      );
    case 'loaded':
      return (
        <EmptyState
          illustration={<IconTile icon="magnify" size={64} isRound />}
          title={t(`appPicker.${emptyReason}.title`)}
          message={t(`appPicker.${emptyReason}.message`)}
        />
      );
  }
}

const styles = StyleSheet.create({
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: 68,
    paddingHorizontal: spacing.sm,
  },
  skeletonLines: {gap: spacing.sm},
});
