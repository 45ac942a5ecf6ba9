import type {ReactElement} from 'react';
import {useAppSelector} from '../../shared/hooks';
import {NewerVersionNotice} from './components/NewerVersionNotice';
import {ReadFailureNotice} from './components/ReadFailureNotice';
import {Splash} from './components/Splash';
import {UnreadableDataReport} from './components/UnreadableDataReport';

/** Shown until the stored data has loaded and any report on it was acknowledged. */
export function StartupScreen({
  onRetry,
}: {
  onRetry: () => Promise<void>;
}): ReactElement {
  const loadStatus = useAppSelector(state => state.loadStatus);
  switch (loadStatus) {
    case 'loading':
      return <Splash />;
    case 'readFailed':
      return <ReadFailureNotice onRetry={onRetry} />;
    case 'newerVersion':
      return <NewerVersionNotice />;
    case 'ready':
      return <UnreadableDataReport />;
  }
}
