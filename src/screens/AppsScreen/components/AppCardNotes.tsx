import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {selectIsBlocked} from '../../../entities/Block';
import {
  selectAppPendingChanges,
  type PendingChange,
} from '../../../entities/PendingChange';
import {useNow} from '../../../entities/Time/ui';
import {useAppSelector} from '../../../shared/hooks';
import {formatCoarseDuration, MINUTE_MS} from '../../../shared/lib/time';
import {
  Icon,
  spacing,
  Text,
  type ColorToken,
  type IconName,
} from '../../../shared/ui';
import {describePendingChange} from '../lib/describePendingChange';

interface NoteProps {
  icon: IconName;
  color: ColorToken;
  text: string;
}

function Note({icon, color, text}: NoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="bodySmall" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function PendingChangeNote({change}: {change: PendingChange}): ReactElement {
  const {t} = useTranslation();
  const is24HourFormat = useAppSelector(state => state.time.is24HourFormat);
  const remainingMs = change.effectiveAt - useNow(MINUTE_MS);
  const text = t('apps.pending.note', {
    change: describePendingChange(change, is24HourFormat),
    wait: formatCoarseDuration(remainingMs),
  });

  return <Note icon="timer-sand" color="onRewardContainer" text={text} />;
}

/** The use left in the app's extension, or null when it has none or is blocked regardless. */
function selectExtensionText(state: RootState, appId: string): string | null {
  const extension = state.sittings[appId]?.extension;
  return extension && !selectIsBlocked(state, appId)
    ? formatCoarseDuration(extension.remainingMs)
    : null;
}

export function AppCardNotes({appId}: {appId: string}): ReactElement {
  const {t} = useTranslation();
  const remaining = useAppSelector(state => selectExtensionText(state, appId));
  const changes = useAppSelector(
    state => selectAppPendingChanges(state, appId),
    shallowEqual,
  );

  return (
    <>
      {remaining !== null && (
        <Note
          icon="timer-plus-outline"
          color="primary"
          text={t('apps.card.extension', {remaining})}
        />
      )}
      {changes.map(change => (
        <PendingChangeNote key={change.id} change={change} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 2,
  },
  text: {flex: 1},
});
