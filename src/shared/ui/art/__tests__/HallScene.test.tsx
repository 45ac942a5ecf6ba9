import {act, render, screen} from '@testing-library/react-native';
import {HallScene} from '..';
import {getDrawnFileNames} from './getDrawnFileNames';

describe('HallScene', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('draws rubble over the ruin before the first stage', () => {
    render(<HallScene stageCount={0} />);

    expect(getDrawnFileNames(/^hall-/)).toEqual(['hall-ruin', 'hall-rubble']);
  });

  it('stacks the restored stages in order, with no rubble', () => {
    render(<HallScene stageCount={3} />);

    expect(getDrawnFileNames(/^hall-/)).toEqual([
      'hall-ruin',
      'hall-stage-01',
      'hall-stage-02',
      'hall-stage-03',
    ]);
  });

  it('draws the armed knight and his pet', () => {
    render(
      <HallScene
        stageCount={0}
        hasKnight
        weaponId="runeblade"
        petId="dragon"
      />,
    );

    expect(getDrawnFileNames(/^(arm-|dragon|hound)/)).toEqual([
      'arm-runeblade',
      'dragon',
    ]);
  });

  it('keeps the previous picture while a new stage fades in', async () => {
    render(<HallScene stageCount={0} />);

    screen.rerender(<HallScene stageCount={1} />);
    await act(() => jest.advanceTimersByTimeAsync(600));

    expect(getDrawnFileNames(/^hall-(rubble|stage)/)).toEqual([
      'hall-rubble',
      'hall-stage-01',
    ]);
  });

  it('removes the previous picture after the fade', async () => {
    render(<HallScene stageCount={0} />);

    screen.rerender(<HallScene stageCount={1} />);
    await act(() => jest.advanceTimersByTimeAsync(800));

    expect(getDrawnFileNames(/^hall-/)).toEqual(['hall-ruin', 'hall-stage-01']);
  });
});
