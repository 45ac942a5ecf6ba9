import type {ReactElement} from 'react';
import {displaySettings, updateDisplaySettings} from '../displaySettings';
import {useObservable} from '../observable';
import {Switch} from '../Switch';

const FONT_SCALES = [1, 1.3, 1.5, 2];

export function DisplaySection({
  canRotate,
}: {
  canRotate: boolean;
}): ReactElement {
  const {colorScheme, fontScale, orientation} = useObservable(displaySettings);
  return (
    <section>
      <h2>Display</h2>
      <div className="panel-columns">
        <Switch
          label="Dark theme"
          isOn={colorScheme === 'dark'}
          onChange={isOn =>
            updateDisplaySettings({colorScheme: isOn ? 'dark' : 'light'})
          }
        />
        {canRotate && (
          <Switch
            label="Landscape"
            isOn={orientation === 'landscape'}
            onChange={isOn =>
              updateDisplaySettings({
                orientation: isOn ? 'landscape' : 'portrait',
              })
            }
          />
        )}
      </div>
      <div className="panel-row" role="group" aria-label="Text size">
        <span>Text size</span>
        {FONT_SCALES.map(scale => (
          <button
            key={scale}
            aria-pressed={scale === fontScale}
            onClick={() => updateDisplaySettings({fontScale: scale})}>
            {scale * 100}%
          </button>
        ))}
      </div>
    </section>
  );
}
