import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Callout} from '../../../shared/ui';
import {IllustratedPage, Knight} from '../../../shared/ui/art';

export function ReadFailureNotice({
  onRetry,
}: {
  onRetry: () => Promise<void>;
}): ReactElement {
  const {t} = useTranslation();
  const [retryStatus, setRetryStatus] = useState<'idle' | 'running' | 'failed'>(
    'idle',
  );

  async function retryLoad(): Promise<void> {
    setRetryStatus('running');
    await onRetry();
    // After a successful load this component is no longer mounted.
    setRetryStatus('failed');
  }

  return (
    <IllustratedPage
      figure={<Knight pose="rest" />}
      title={t('startup.readFailed.title')}
      message={t('startup.readFailed.message')}
      footer={
        <Button
          label={t('common.retry')}
          icon="refresh"
          disabled={retryStatus === 'running'}
          onPress={retryLoad}
        />
      }>
      {retryStatus === 'failed' && (
        <Callout
          role="alert"
          tone="error"
          icon="alert-circle-outline"
          title={t('startup.readFailed.retryFailed')}
        />
      )}
    </IllustratedPage>
  );
}
