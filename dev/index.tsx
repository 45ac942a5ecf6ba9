import './fastRefresh';
import './preview/standIns';
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {currentPhone, FRESH_INSTALL, startPhone} from './preview/currentPhone';
import {Preview} from './preview/Preview';
import {previewHandle, type PreviewHandle} from './preview/previewHandle';

async function startPreview(): Promise<PreviewHandle> {
  const root = createRoot(document.getElementById('root')!);
  currentPhone.subscribe(() => {
    const {harness, phoneId} = currentPhone.getValue()!;
    // Synchronous, so that a test never finds the elements of the previous phone.
    flushSync(() =>
      root.render(<Preview harness={harness} phoneId={phoneId} />),
    );
  });
  // The app icons are drawn with the icon font, and a phone has its fonts from the first frame.
  await Promise.all(Array.from(document.fonts, font => font.load()));
  await startPhone(FRESH_INSTALL);
  return previewHandle;
}

window.previewReady = startPreview();
