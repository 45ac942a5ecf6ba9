import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../../shared/hooks';
import {Button, type ButtonProps} from '../../../shared/ui';

export function HomeButton({
  variant = 'reward',
  size,
}: Pick<ButtonProps, 'variant' | 'size'>): ReactElement {
  const {t} = useTranslation();
  const {overlayHost} = useDevice();
  return (
    <Button
      label={t('overlay.home')}
      icon="home"
      variant={variant}
      size={size}
      onPress={() => overlayHost.navigateHome()}
    />
  );
}
