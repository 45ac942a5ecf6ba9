import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Footnote, NumberedList} from '../../../shared/ui';
import {IllustratedPage, Knight} from '../../../shared/ui/art';

export function NewerVersionNotice(): ReactElement {
  const {t} = useTranslation();
  return (
    <IllustratedPage
      figure={<Knight pose="rest" />}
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
    </IllustratedPage>
  );
}
