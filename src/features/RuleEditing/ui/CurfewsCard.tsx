import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_CURFEW_COUNT, type CurfewWindow} from '../../../entities/Rule';
import {
  formatCurfewHours,
  formatWeekdays,
  getRuleFieldLabel,
} from '../../../entities/Rule/ui';
import {useTimeFormat} from '../../../entities/Time/ui';
import {
  Card,
  Icon,
  IconTile,
  InlineButton,
  SectionHeader,
  spacing,
  Text,
  Touchable,
} from '../../../shared/ui';
import {CurfewBar} from './CurfewBar';
import {CurfewSheet} from './CurfewSheet';
import {PendingValueNotice} from './PendingValueNotice';

const NEW_CURFEW: CurfewWindow = {
  start: '22:00',
  end: '06:00',
  days: [0, 1, 2, 3, 4, 5, 6],
};

interface CurfewsCardProps {
  appId: string;
  curfews: CurfewWindow[];
  onChange: (curfews: CurfewWindow[]) => void;
}

export function CurfewsCard({
  appId,
  curfews,
  onChange,
}: CurfewsCardProps): ReactElement {
  const {t} = useTranslation();
  // Held by reference, not by index: a pending change can replace `curfews` while the sheet is open.
  const [openCurfew, setOpenCurfew] = useState<CurfewWindow | null>(null);
  const isFull = curfews.length >= MAX_CURFEW_COUNT;
  const isOpenCurfewListed = curfews.some(curfew => curfew === openCurfew);

  function commitCurfews(nextCurfews: CurfewWindow[]): void {
    onChange(nextCurfews);
    setOpenCurfew(null);
  }

  function commitOpenCurfew(editedCurfew: CurfewWindow): void {
    commitCurfews(
      isOpenCurfewListed
        ? curfews.map(curfew => (curfew === openCurfew ? editedCurfew : curfew))
        : [...curfews, editedCurfew],
    );
  }

  function deleteOpenCurfew(): void {
    commitCurfews(curfews.filter(curfew => curfew !== openCurfew));
  }

  return (
    <Card style={styles.card}>
      <View>
        <SectionHeader
          title={getRuleFieldLabel('curfews')}
          trailing={
            <InlineButton
              label={t('rules.curfew.add')}
              icon="plus"
              variant="text"
              disabled={isFull}
              onPress={() => setOpenCurfew(NEW_CURFEW)}
              style={styles.addButton}
            />
          }
        />
        {curfews.length === 0 && (
          <Text color="onSurfaceVariant">{t('rules.curfew.empty')}</Text>
        )}
        {isFull && (
          <Text color="onSurfaceVariant">
            {t('rules.curfew.maxReached', {maxCount: MAX_CURFEW_COUNT})}
          </Text>
        )}
      </View>
      {curfews.map((curfew, index) => (
        <CurfewRow
          key={index}
          curfew={curfew}
          onPress={() => setOpenCurfew(curfew)}
        />
      ))}
      <PendingValueNotice appId={appId} field="curfews" />
      {openCurfew && (
        <CurfewSheet
          initialCurfew={openCurfew}
          onDone={commitOpenCurfew}
          onDelete={isOpenCurfewListed ? deleteOpenCurfew : undefined}
          onDismiss={() => setOpenCurfew(null)}
        />
      )}
    </Card>
  );
}

interface CurfewRowProps {
  curfew: CurfewWindow;
  onPress: () => void;
}

function CurfewRow({curfew, onPress}: CurfewRowProps): ReactElement {
  const {is24HourFormat} = useTimeFormat();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.rowHeader}>
        <IconTile icon="moon-waning-crescent" tone="curfew" size={40} />
        <View style={styles.rowTexts}>
          <Text variant="titleSmall">
            {formatCurfewHours(curfew, is24HourFormat)}
          </Text>
          <Text color="onSurfaceVariant">{formatWeekdays(curfew.days)}</Text>
        </View>
        <Icon name="chevron-right" />
      </View>
      <CurfewBar curfew={curfew} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
  // The margins cancel the button's padding, which aligns its label with the card's content.
  addButton: {marginVertical: -spacing.sm, marginHorizontal: -spacing.md},
  row: {
    gap: spacing.md,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  rowHeader: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  rowTexts: {flex: 1},
});
