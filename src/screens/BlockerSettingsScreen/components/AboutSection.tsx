import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../../../package.json';
import {Card, ListRow, Text} from '../../../shared/ui';
import {EraseRow} from './EraseRow';
import {LicensesModal} from './LicensesModal';

export function AboutSection(): ReactElement {
  const {t} = useTranslation();
  const [isModalOpen, setIsModalOpen] = useState(false);
  return (
    <Card padding={0}>
      <ListRow
        accessible
        icon="eye-off-outline"
        title={t('settings.privacy.title')}
        description={t('settings.privacy.description')}
      />
      <ListRow
        hasDivider
        icon="information-outline"
        title={t('settings.about.title')}
        trailing={<Text color="onSurfaceVariant">{version}</Text>}
        onPress={() => setIsModalOpen(true)}
      />
      <EraseRow />
      {isModalOpen && (
        <LicensesModal
          version={version}
          onClose={() => setIsModalOpen(false)}
        />
      )}
    </Card>
  );
}
