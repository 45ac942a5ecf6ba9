import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, useBackHandler} from '../../shared/ui';
import {IllustratedPage, Knight} from '../../shared/ui/art';

interface UnexpectedErrorScreenProps {
  onRestart: () => void;
  /** Given in the overlay, where it also handles Android Back. */
  onNavigateHome?: () => void;
}

export function UnexpectedErrorScreen({
  onRestart,
  onNavigateHome,
}: UnexpectedErrorScreenProps): ReactElement {
  const {t} = useTranslation();
  useBackHandler(onNavigateHome);
  return (
    <IllustratedPage
      figure={<Knight pose="rest" />}
      title={t('startup.unexpectedError.title')}
      message={t('startup.unexpectedError.message')}
      footer={
        <>
          <Button
            label={t('startup.unexpectedError.restart')}
            icon="restart"
            onPress={onRestart}
          />
          {onNavigateHome && (
            <Button
              label={t('startup.unexpectedError.home')}
              variant="text"
              onPress={onNavigateHome}
            />
          )}
        </>
      }
    />
  );
}
