import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppStatusRing} from '../../../entities/Block/ui';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {Card, spacing, Text, Touchable, useLayout} from '../../../shared/ui';
import {AppCardChip} from './AppCardChip';
import {AppCardNotes} from './AppCardNotes';
import {OpenBlockRow} from './OpenBlockRow';
import {UsageFigures} from './UsageFigures';

interface AppCardProps {
  app: WatchedApp;
  onEdit: (appId: string) => void;
}

/** Each part selects its own values, so an engine run re-renders only the part that changed. */
export const AppCard = memo(function AppCardContent({
  app,
  onEdit,
}: AppCardProps): ReactElement {
  const {t} = useTranslation();
  const {isLargeText, isLandscape} = useLayout();
  const isStacked = isLargeText && !isLandscape;
  const details = (
    <>
      <UsageFigures app={app} />
      <AppCardNotes appId={app.id} />
    </>
  );

  return (
    <Card padding={0}>
      <Touchable
        accessibilityHint={t('apps.card.hint')}
        onPress={() => onEdit(app.id)}
        style={styles.content}>
        <View style={styles.row}>
          <View style={!app.isInstalled && styles.dimmed}>
            <AppStatusRing appId={app.id} size="card" />
          </View>
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <Text
                variant="titleMedium"
                numberOfLines={2}
                style={styles.label}>
                {app.label}
              </Text>
              {!isStacked && <AppCardChip app={app} />}
            </View>
            {!isStacked && details}
          </View>
        </View>
        {isStacked && (
          <View style={styles.stackedDetails}>
            <View style={styles.row}>
              <AppCardChip app={app} />
            </View>
            {details}
          </View>
        )}
      </Touchable>
      <OpenBlockRow app={app} />
    </Card>
  );
});

const styles = StyleSheet.create({
  // The card's border takes 1 dp of the padding.
  content: {gap: spacing.sm, padding: spacing.md - 1},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  dimmed: {opacity: 0.5},
  texts: {flex: 1, gap: spacing.xs, paddingVertical: 6},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  label: {flexShrink: 1},
  stackedDetails: {gap: spacing.xs},
});
