import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ChangePreview,
  useRuleEditSave,
} from '../../../entities/PendingChange/ui';
import type {Rule, RuleEdit} from '../../../entities/Rule';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {formatAppNames} from '../../../entities/WatchedApp/ui';
import {useAppDispatch} from '../../../shared/hooks';
import {toggleItem} from '../../../shared/lib/collections';
import {
  AppIcon,
  Button,
  Card,
  CheckboxMark,
  FullScreenModal,
  InlineButton,
  ListRow,
  ModalHeader,
  SectionHeader,
  spacing,
  useLayout,
} from '../../../shared/ui';
import {createCopyEdit, saveRules} from '../model';
import {CopiedRuleSummary} from './CopiedRuleSummary';

interface CopyRulesModalProps {
  sourceApp: WatchedApp;
  /** The rule in force. */
  sourceRule: Rule;
  /** The editor's changes. They are copied, and saved for `sourceApp` in the same write. */
  unsavedEdit: RuleEdit | null;
  targetApps: WatchedApp[];
  onCopied: () => void;
  onDismiss: () => void;
}

export function CopyRulesModal({
  sourceApp,
  sourceRule,
  unsavedEdit,
  targetApps,
  onCopied,
  onDismiss,
}: CopyRulesModalProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isLargeText} = useLayout();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedApps = targetApps.filter(app => selectedIds.includes(app.id));
  const count = selectedApps.length;
  const isAllSelected = count === targetApps.length;

  const copiedRule = {...sourceRule, ...unsavedEdit};
  const edits = [
    ...(unsavedEdit ? [{appId: sourceApp.id, edit: unsavedEdit}] : []),
    ...selectedApps.map(app => ({
      appId: app.id,
      edit: createCopyEdit(copiedRule),
    })),
  ];
  const {isSaving, saveEdits} = useRuleEditSave({
    edits,
    writeEdits: () => dispatch(saveRules(edits)),
    savedMessage: t('rules.copy.copied', {
      apps: formatAppNames(selectedApps.map(app => app.label)),
    }),
    onSaved: onCopied,
  });
  const confirmLabel = t(
    unsavedEdit ? 'rules.copy.saveAndConfirm' : 'rules.copy.confirm',
    {count},
  );

  return (
    <FullScreenModal
      label={t('rules.copy.title')}
      onDismiss={onDismiss}
      header={
        <ModalHeader
          title={t(isLargeText ? 'rules.copy.shortTitle' : 'rules.copy.title')}
          onClose={onDismiss}
        />
      }
      footerNotice={
        count > 0 ? (
          <ChangePreview edits={edits} isSaving={isSaving} />
        ) : undefined
      }
      footer={
        <Button
          label={count > 0 ? confirmLabel : t('rules.copy.noTargets')}
          disabled={count === 0}
          onPress={saveEdits}
        />
      }>
      <CopiedRuleSummary
        appLabel={sourceApp.label}
        rule={copiedRule}
        hasUnsavedChanges={unsavedEdit !== null}
      />
      <SectionHeader
        title={t('rules.copy.targets')}
        trailing={
          <InlineButton
            label={t(
              isAllSelected ? 'rules.copy.selectNone' : 'rules.copy.selectAll',
            )}
            variant="text"
            onPress={() =>
              setSelectedIds(isAllSelected ? [] : targetApps.map(app => app.id))
            }
            style={styles.selectAllButton}
          />
        }
      />
      <Card padding={0}>
        {targetApps.map((app, index) => (
          <ListRow
            key={app.id}
            role="checkbox"
            aria-checked={selectedIds.includes(app.id)}
            title={app.label}
            leading={<AppIcon uri={app.iconUri} label={app.label} size={36} />}
            trailing={<CheckboxMark isChecked={selectedIds.includes(app.id)} />}
            hasChevron={false}
            hasDivider={index > 0}
            onPress={() => setSelectedIds(ids => toggleItem(ids, app.id))}
          />
        ))}
      </Card>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({selectAllButton: {marginRight: -spacing.md}});
