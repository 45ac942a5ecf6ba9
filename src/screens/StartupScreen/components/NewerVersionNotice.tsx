import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Footnote, NumberedList} from '../../../shared/ui';
import {ProblemLayout} from './ProblemLayout';

export function NewerVersionNotice(): ReactElement {
  const {t} = useTranslation();
  return (
    <ProblemLayout
      title={t('startup.newerVersion.title')}
      message={t('startup.newerVersion.message')}
      footer={<Footnote text={t('startup.newerVersion.footnote')} />}>
      <Card>
        <NumberedList
          items={[
            t('startup.newerVersion.update'),
            t('startup.newerVersion.reopen'),
          ]}
        />
      </Card>
    </ProblemLayout>
  );
}
