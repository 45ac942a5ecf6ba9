import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {HallStage} from '../../../entities/KeepItem';
import {getItemName} from '../../../entities/KeepItem/ui';
import {GoldPrice} from '../../../entities/Wallet/ui';
import {
  Card,
  Icon,
  radii,
  spacing,
  Text,
  useAppTheme,
  useDisplay,
  useLayout,
  type ColorToken,
} from '../../../shared/ui';
import type {SectionProps} from '../types';
import {ItemOffer} from './ItemOffer';

/** In dp at font scale 1. */
const NUMBER_SIZE = 32;

const NUMBER_COLORS = {
  owned: {background: 'successContainer', text: 'onSuccessContainer'},
  next: {background: 'primary', text: 'onPrimary'},
  later: {background: 'surfaceVariant', text: 'onSurfaceVariant'},
} satisfies Record<string, {background: ColorToken; text: ColorToken}>;

interface StageProps {
  item: HallStage;
}

function StageNumber({
  item,
  status,
}: StageProps & {status: keyof typeof NUMBER_COLORS}): ReactElement {
  const {colors} = useAppTheme();
  const size = NUMBER_SIZE * Math.min(useDisplay().fontScale, 1.5);
  const {background, text} = NUMBER_COLORS[status];
  const circle = {
    width: size,
    height: size,
    backgroundColor: colors[background],
  };
  return (
    <View style={[styles.number, circle]}>
      <Text variant="labelLarge" color={text}>
        {item.stage}
      </Text>
    </View>
  );
}

interface StageRowProps extends StageProps {
  status: 'owned' | 'later';
  /** Follows the name. */
  children: ReactNode;
}

function StageRow({item, status, children}: StageRowProps): ReactElement {
  const {t} = useTranslation();
  const {isLargeText} = useLayout();
  const name = getItemName(item);
  const label = t(`rewards.hall.${status}Label`, {
    item: name,
    stage: item.stage,
    previousStage: item.stage - 1,
    gold: item.cost,
  });

  return (
    <View accessible aria-label={label} style={styles.row}>
      <StageNumber item={item} status={status} />
      <View style={styles.texts}>
        <Text
          variant="bodyLarge"
          color={status === 'owned' ? 'onSurface' : 'onSurfaceVariant'}
          style={isLargeText ? styles.nameAbove : styles.nameBeside}>
          {name}
        </Text>
        <View aria-hidden style={styles.status}>
          {children}
        </View>
      </View>
    </View>
  );
}

export function OwnedStageRow({item}: StageProps): ReactElement {
  const {t} = useTranslation();
  return (
    <StageRow item={item} status="owned">
      <Icon name="check" size={18} color="onSuccessContainer" />
      <Text variant="labelLarge" color="onSuccessContainer">
        {t('rewards.owned')}
      </Text>
    </StageRow>
  );
}

export function LaterStageRow({item}: StageProps): ReactElement {
  return (
    <StageRow item={item} status="later">
      <Icon name="lock-outline" size={16} />
      <GoldPrice gold={item.cost} />
    </StageRow>
  );
}

export function NextStageCard({
  item,
  onBuy,
}: StageProps & SectionProps): ReactElement {
  return (
    <Card isSelected padding={spacing.sm} style={styles.card}>
      <StageNumber item={item} status="next" />
      <ItemOffer item={item} onBuy={onBuy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.xs,
    borderRadius: radii.full,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  nameBeside: {flex: 1},
  nameAbove: {width: '100%'},
  status: {flexDirection: 'row', alignItems: 'center', gap: 6},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 72,
  },
});
