import type {CSSProperties, PropsWithChildren, ReactElement} from 'react';
import type {PhoneLayout} from '../usePhoneLayout';

export function PhoneFrame({
  layout: {frame, insets, isLandscape, scale},
  children,
}: PropsWithChildren<{layout: PhoneLayout}>): ReactElement {
  const scaledSize = {width: frame.width * scale, height: frame.height * scale};
  const screenStyle = {
    width: frame.width,
    height: frame.height,
    '--scale': scale,
    '--inset-top': `${insets.top}px`,
    '--inset-bottom': `${insets.bottom}px`,
    '--inset-left': `${insets.left}px`,
  } as CSSProperties;
  return (
    <div style={scaledSize}>
      <div
        className={isLandscape ? 'screen landscape' : 'screen'}
        data-testid="phone-screen"
        style={screenStyle}>
        {children}
      </div>
    </div>
  );
}
