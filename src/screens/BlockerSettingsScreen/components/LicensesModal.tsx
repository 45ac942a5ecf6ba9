import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  FullScreenModal,
  ListRow,
  ModalHeader,
  SectionHeader,
  Text,
  createStyleHook,
} from '../../../shared/ui';
import {HelmMark} from '../../../shared/ui/art';
import {
  FONT_NOTICES,
  LIBRARY_NOTICES,
  type LicenseNotice,
} from '../lib/licenseNotices';
import {LicenseTextModal} from './LicenseTextModal';

const SECTIONS = [
  {titleKey: 'settings.about.fonts', notices: FONT_NOTICES},
  {titleKey: 'settings.about.libraries', notices: LIBRARY_NOTICES},
] as const;

interface LicensesModalProps {
  version: string;
  onClose: () => void;
}

export function LicensesModal({
  version,
  onClose,
}: LicensesModalProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  const title = t('settings.about.modalTitle');

  return (
    <FullScreenModal
      label={title}
      header={<ModalHeader title={title} onClose={onClose} />}
      onDismiss={onClose}>
      <View style={styles.identity}>
        <View style={styles.appIcon}>
          <HelmMark size={96} />
        </View>
        <Text variant="titleLarge" align="center">
          {t('settings.about.appName')}
        </Text>
        <Text color="onSurfaceVariant">
          {t('settings.about.version', {version})}
        </Text>
      </View>
      {SECTIONS.map(({titleKey, notices}) => (
        <View key={titleKey} style={styles.section}>
          <SectionHeader title={t(titleKey)} />
          <Card padding={0}>
            {notices.map((notice, index) => (
              <ListRow
                key={notice.name}
                hasDivider={index > 0}
                title={notice.name}
                description={`${notice.license} · ${notice.copyright}`}
                onPress={() => setOpenNotice(notice)}
              />
            ))}
          </Card>
        </View>
      ))}
      {openNotice && (
        <LicenseTextModal
          notice={openNotice}
          onClose={() => setOpenNotice(null)}
        />
      )}
    </FullScreenModal>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  identity: {alignItems: 'center', paddingTop: spacing.sm},
  appIcon: {
    marginBottom: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.nightGlow,
  },
  section: {gap: spacing.md, marginTop: spacing.md},
}));
