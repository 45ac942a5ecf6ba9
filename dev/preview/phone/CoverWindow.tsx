import type {ReactElement} from 'react';
import type {CoverWindowText} from '../../../src/shared/device';

interface CoverWindowProps {
  text: CoverWindowText;
  onTap(button: 'home' | 'open'): void;
}

export function CoverWindow({text, onTap}: CoverWindowProps): ReactElement {
  return (
    <section
      className="system layer centered cover-window"
      aria-label="Cover window">
      <h1>{text.title}</h1>
      <button onClick={() => onTap('open')}>{text.openLabel}</button>
      <button onClick={() => onTap('home')}>{text.homeLabel}</button>
      <p>{text.openHint}</p>
    </section>
  );
}
