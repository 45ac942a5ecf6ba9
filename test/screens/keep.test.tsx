import {screen} from '@testing-library/react-native';
import {countDrawings, listStageIds, renderKeep} from '../support/keep';

const MINUTE_MS = 60_000;

describe('earning', () => {
  it('shows the gold earned today apart from the balance', async () => {
    const phone = await renderKeep({gold: 100});

    await phone.advanceTime(35 * MINUTE_MS);

    expect(screen.getByText('3 gold today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance: 103 gold')).toBeOnTheScreen();
  });

  it.each([
    [true, '1 for every 10 min away, 07:00 to 23:00'],
    [false, '1 for every 10 min away, 7:00 AM to 11:00 PM'],
  ])(
    'explains the rate when is24HourFormat is %s',
    async (is24HourFormat, expectedText) => {
      await renderKeep({is24HourFormat});

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('asks for a watched app when there is none', async () => {
    await renderKeep({watchedApps: {}});

    expect(screen.getByText('No gold to earn yet')).toBeOnTheScreen();
    expect(screen.queryByText('0 gold today')).toBeNull();
  });

  it('leads to the Apps tab when no app is watched', async () => {
    const phone = await renderKeep({watchedApps: {}});

    await phone.press(screen.getByRole('button', {name: 'Go to Apps'}));

    expect(screen.getByRole('tab', {name: 'Apps'})).toBeSelected();
  });

  it('says that counting waits while usage access is missing', async () => {
    await renderKeep({permissions: {usage: false}});

    expect(
      screen.getByText('Counting resumes with usage access. Nothing is lost.'),
    ).toBeOnTheScreen();
  });
});

describe('the Forge', () => {
  it('lists the eight arms in order of cost', async () => {
    await renderKeep({gold: 420});

    const labels = screen
      .getAllByRole('button', {name: /^Buy/})
      .map(button => button.props.accessibilityLabel);

    expect(labels).toEqual([
      'Buy Oak shield for 40 gold',
      'Buy Iron sword for 60 gold',
      'Buy War hammer for 100 gold',
      'Buy Kite shield for 140 gold',
      'Buy Halberd for 200 gold',
      'Buy Lion shield for 260 gold',
      'Buy Runeblade for 340 gold',
      'Buy Sun shield for 420 gold',
    ]);
  });

  it('enables "Buy" when the missing gold is earned', async () => {
    const phone = await renderKeep({gold: 39});

    await phone.advanceTime(16 * MINUTE_MS);

    expect(screen.getByRole('button', {name: /Buy Oak shield/})).toBeEnabled();
  });

  it('equips an owned arm in place of the one in its slot', async () => {
    const phone = await renderKeep({
      gold: 200,
      boughtItemIds: ['oak-shield', 'iron-sword', 'war-hammer'],
    });

    await phone.press(screen.getByRole('button', {name: 'Equip Iron sword'}));

    expect(screen.getByLabelText('Equipped: Iron sword')).toBeOnTheScreen();
    expect(screen.getByLabelText('Equipped: Oak shield')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Equip War hammer'}),
    ).toBeEnabled();
  });

  it('keeps the equipped arm when the write fails', async () => {
    const phone = await renderKeep({
      gold: 160,
      boughtItemIds: ['iron-sword', 'war-hammer'],
    });
    await phone.runAction(({device}) => device.failWrites(Infinity));

    await phone.press(screen.getByRole('button', {name: 'Equip Iron sword'}));

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Equipped: War hammer')).toBeOnTheScreen();
  });
});

describe('the Menagerie', () => {
  it('says how much gold a pet still needs', async () => {
    await renderKeep({gold: 860, section: 'Menagerie'});

    expect(screen.getByRole('button', {name: /Dragon/})).toHaveTextContent(
      'Need 340 more',
    );
  });

  it('draws only the equipped pet in the scene', async () => {
    const phone = await renderKeep({
      gold: 1500,
      boughtItemIds: ['hound', 'dragon'],
      section: 'Menagerie',
    });

    await phone.press(screen.getByRole('button', {name: 'Equip Hound'}));
    await phone.press(screen.getByRole('radio', {name: 'Forge'}));

    expect(countDrawings('hound')).toBe(1);
    expect(countDrawings('dragon')).toBe(0);
  });
});

describe('the Great Hall', () => {
  const FOUR_STAGES = {
    gold: 2000,
    boughtItemIds: listStageIds(4),
    section: 'Great Hall' as const,
  };

  it('draws the hall up to the last stage owned', async () => {
    await renderKeep(FOUR_STAGES);

    expect(countDrawings('hall-stage-04')).toBe(1);
    expect(countDrawings('hall-stage-05')).toBe(0);
  });

  it('offers only the next stage', async () => {
    await renderKeep(FOUR_STAGES);

    expect(screen.getByRole('button', {name: /^Buy/})).toHaveAccessibleName(
      'Buy Rebuild the west tower for 220 gold',
    );
  });

  it('says what a later stage waits for', async () => {
    await renderKeep(FOUR_STAGES);

    expect(
      screen.getByLabelText(
        'Stage 6, Rebuild the east tower: 280 gold, after stage 5',
      ),
    ).toBeOnTheScreen();
  });

  it('lists only the last of the owned stages', async () => {
    await renderKeep(FOUR_STAGES);

    expect(screen.getByLabelText(/: owned$/)).toHaveAccessibleName(
      'Stage 4, Raise the roof: owned',
    );
  });

  it('lists every owned stage after a tap on the progress row', async () => {
    const phone = await renderKeep(FOUR_STAGES);

    await phone.press(screen.getByRole('button', {name: /4 of 10 restored/}));

    expect(screen.getAllByLabelText(/: owned$/)).toHaveLength(4);
  });

  it('says that the hall is complete after the tenth stage', async () => {
    await renderKeep({
      gold: 2680,
      boughtItemIds: listStageIds(10),
      section: 'Great Hall',
    });

    expect(screen.getByText('The Great Hall stands again')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^(Buy|Need)/})).toBeNull();
  });
});
