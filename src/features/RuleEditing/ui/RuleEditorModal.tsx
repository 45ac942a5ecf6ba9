import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChangePreview,
  useRuleEditSave,
} from '../../../entities/PendingChange/ui';
import {classifyRuleChange} from '../../../entities/Rule';
import {selectWatchedApps, type WatchedApp} from '../../../entities/WatchedApp';
import {useAppDispatch, useAppSelector} from '../../../shared/hooks';
import {
  Button,
  Callout,
  ConfirmDialog,
  FullScreenModal,
} from '../../../shared/ui';
import {useRuleForm} from '../hooks/useRuleForm';
import {LIMIT_FIELDS, saveRule} from '../model';
import {AppSummary} from './AppSummary';
import {CopyRulesModal} from './CopyRulesModal';
import {CurfewsCard} from './CurfewsCard';
import {EditorHeader} from './EditorHeader';
import {LimitCard} from './LimitCard';
import {QuestTypesCard} from './QuestTypesCard';
import {UnwatchSection} from './UnwatchSection';

/** The scroll offset in dp at which the app's name in the summary has left the screen. */
const SUMMARY_SCROLL_OFFSET = 72;

interface RuleEditorModalProps {
  appId: string;
  /** Also called after a save, and when the app stops being watched. */
  onClose: () => void;
}

export function RuleEditorModal({
  appId,
  onClose,
}: RuleEditorModalProps): ReactElement | null {
  const watchedApps = useAppSelector(selectWatchedApps);
  const app = watchedApps.find(({id}) => id === appId);

  useEffect(() => {
    if (!app) {
      onClose();
    }
  }, [app, onClose]);

  return app ? (
    <RuleEditor
      key={appId}
      app={app}
      otherApps={watchedApps.filter(other => other !== app)}
      onClose={onClose}
    />
  ) : null;
}

interface RuleEditorProps {
  app: WatchedApp;
  otherApps: WatchedApp[];
  onClose: () => void;
}

function RuleEditor({app, otherApps, onClose}: RuleEditorProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useRuleForm(app.id);
  const [openLayer, setOpenLayer] = useState<'copy' | 'discard' | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);

  const edits = [{appId: app.id, edit: form.edit}];
  const {isSaving, saveEdits} = useRuleEditSave({
    edits,
    writeEdits: () => dispatch(saveRule(app.id, form.edit)),
    savedMessage: t('rules.editor.saved'),
    onSaved: onClose,
  });
  const isValid = form.invalidFields.length === 0;
  const {immediate, delayed} = classifyRuleChange(form.rule, form.edit);
  const hasChanges = Object.keys(immediate).length + delayed.length > 0;

  const closeLayer = (): void => setOpenLayer(null);
  const requestClose = (): void =>
    hasChanges || !isValid ? setOpenLayer('discard') : onClose();

  const notice = isValid ? (
    <ChangePreview edits={edits} isSaving={isSaving} />
  ) : (
    <Callout
      tone="error"
      icon="alert-circle-outline"
      title={t('rules.editor.invalidTitle')}
      lines={form.invalidFields.map(field =>
        t(`rules.editor.invalidFields.${field}`),
      )}
    />
  );

  return (
    <>
      <FullScreenModal
        label={t('rules.editor.label', {app: app.label})}
        onDismiss={requestClose}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset.y > SUMMARY_SCROLL_OFFSET)
        }
        header={
          <EditorHeader
            app={app}
            isScrolled={isScrolled}
            hasOtherApps={otherApps.length > 0}
            isCopyDisabled={!isValid}
            onCopy={() => setOpenLayer('copy')}
            onClose={requestClose}
          />
        }
        footerNotice={form.isDirty ? notice : undefined}
        footer={
          <Button
            label={t('common.save')}
            disabled={!isValid || !hasChanges}
            onPress={saveEdits}
          />
        }>
        <AppSummary app={app} />
        {LIMIT_FIELDS.map(field => (
          <LimitCard key={field} appId={app.id} field={field} form={form} />
        ))}
        <CurfewsCard
          appId={app.id}
          curfews={form.values.curfews}
          onChange={curfews => form.setField('curfews', curfews)}
        />
        <QuestTypesCard
          questTypes={form.values.questTypes}
          onChange={questTypes => form.setField('questTypes', questTypes)}
        />
        <UnwatchSection app={app} />
      </FullScreenModal>
      {openLayer === 'copy' && (
        <CopyRulesModal
          sourceApp={app}
          sourceRule={form.rule}
          unsavedEdit={hasChanges ? form.edit : null}
          targetApps={otherApps}
          onCopied={onClose}
          onDismiss={closeLayer}
        />
      )}
      {openLayer === 'discard' && (
        <ConfirmDialog
          title={t('rules.discard.title')}
          message={t('rules.discard.message', {app: app.label})}
          confirmLabel={t('rules.discard.confirm')}
          cancelLabel={t('rules.discard.cancel')}
          isDestructive
          onConfirm={onClose}
          onDismiss={closeLayer}
        />
      )}
    </>
  );
}
