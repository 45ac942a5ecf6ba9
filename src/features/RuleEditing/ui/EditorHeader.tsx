import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppStatusChip} from '../../../entities/Block/ui';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {
  AppIcon,
  InlineButton,
  ModalHeader,
  spacing,
  useLayout,
} from '../../../shared/ui';

interface EditorHeaderProps {
  app: WatchedApp;
  /** The summary has scrolled away, so the header names the app. */
  isScrolled: boolean;
  hasOtherApps: boolean;
  isCopyDisabled: boolean;
  onCopy: () => void;
  onClose: () => void;
}

/** Keeps to one row, since a change of height while scrolling would move the form. */
export function EditorHeader({
  app,
  isScrolled,
  hasOtherApps,
  isCopyDisabled,
  onCopy,
  onClose,
}: EditorHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {isLargeText, isNarrow} = useLayout();

  if (isScrolled) {
    return (
      <ModalHeader
        title={app.label}
        isSingleRow
        onClose={onClose}
        leading={<AppIcon uri={app.iconUri} label={app.label} size={36} />}
        trailing={
          !isLargeText &&
          !isNarrow && (
            <View style={styles.status}>
              <AppStatusChip appId={app.id} />
            </View>
          )
        }
      />
    );
  }
  return (
    <ModalHeader
      title={t('rules.editor.title')}
      isSingleRow
      onClose={onClose}
      trailing={
        hasOtherApps && (
          <InlineButton
            label={t(
              isLargeText ? 'rules.copy.shortTitle' : 'rules.copy.title',
            )}
            aria-label={t('rules.copy.title')}
            icon="content-copy"
            variant="text"
            disabled={isCopyDisabled}
            onPress={onCopy}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({status: {marginHorizontal: spacing.md}});
