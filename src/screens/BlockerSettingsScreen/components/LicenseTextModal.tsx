import type {ReactElement} from 'react';
import licenseTexts from '../../../shared/assets/licenseTexts.json';
import {FullScreenModal, ModalHeader, Text} from '../../../shared/ui';
import type {LicenseNotice} from '../lib/licenseNotices';

interface LicenseTextModalProps {
  notice: LicenseNotice;
  onClose: () => void;
}

export function LicenseTextModal({
  notice: {name, license, copyright},
  onClose,
}: LicenseTextModalProps): ReactElement {
  return (
    <FullScreenModal
      label={name}
      header={<ModalHeader title={license} onClose={onClose} />}
      onDismiss={onClose}>
      <Text role="heading" variant="titleMedium">
        {name}
      </Text>
      <Text variant="labelLarge">{copyright}</Text>
      {licenseTexts[license].map((paragraph, index) => (
        <Text key={index} color="onSurfaceVariant">
          {paragraph}
        </Text>
      ))}
    </FullScreenModal>
  );
}
