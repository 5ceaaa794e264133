import { getSaturdayAt } from '@test/fixtures/bakes';
import { grantPro } from '@test/fixtures/entitlement';
import { insertStarter } from '@test/fixtures/starters';
import { advanceTimers, fillField, press, renderApp } from '@test/renderApp';
import { listFeedings } from '@test/storedRecords';
import { createTestServices } from '@test/testServices';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';

const UNMEASURED = { riseRatio: null, hoursToPeak: null };

async function renderStarter(feedingOverrides, services = createTestServices()) {
  insertStarter(services.database, {}, feedingOverrides);
  return renderApp(services, '/starters/starter-1');
}

async function performAccessibilityAction(element, actionName: string) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTimers();
}

it('explains that a starter does not exist', async () => {
  await renderApp(createTestServices(), '/starters/unknown');

  expect(screen.getByRole('heading', { name: 'This jar is gone' })).toBeOnTheScreen();
});

it('marks a score without a rise ratio as an estimate', async () => {
  await renderStarter([UNMEASURED]);

  expect(screen.getByText('estimate')).toBeOnTheScreen();
});

it('warns about a score under 40', async () => {
  await renderStarter([{ riseRatio: 1.3, hoursToPeak: 12 }]);

  expect(screen.getByText('Needs some care')).toBeOnTheScreen();
});

it('repeats the last feeding from the footer once its peak is logged', async () => {
  const { database } = await renderStarter([{ seedG: 10 }]);

  await press('Feed as usual');

  expect(listFeedings(database)).toMatchObject([{ seedG: 10 }, { seedG: 10 }]);
});

it('opens an imported starter whose id has characters reserved in a URL', async () => {
  const services = createTestServices();
  insertStarter(services.database, { id: 'rye/2?a#b' }, [{}]);
  await renderApp(services);

  await press(/^Juniper/);

  expect(screen.getByRole('heading', { name: 'Last 30 days' })).toBeOnTheScreen();
});

describe('the feeding form', () => {
  it('saves every field and confirms with a toast', async () => {
    const { database, dateTimePicker } = await renderStarter([]);
    dateTimePicker.open.mockResolvedValue(getSaturdayAt('06:00'));

    await press('Log feeding');
    await press(/^Time,/);
    await fillField('Starter', '10');
    await press('1:5:5', 'radio');
    await fillField('Water', '40');
    await press(/^Flour type/);
    await press('Rye flour', 'radio');
    await fillField('Temperature', '4');
    await press('Fridge', 'radio');
    await fillField('Peak rise', '2,2');
    await fillField('Time to peak', '6.5');
    await fillField('Note', 'Fruity');
    await press('Save');

    expect(listFeedings(database)).toMatchObject([
      {
        fedAt: getSaturdayAt('06:00'),
        seedG: 10,
        flourG: 50,
        waterG: 40,
        flourType: 'rye',
        tempC: 4,
        storage: 'fridge',
        riseRatio: 2.2,
        hoursToPeak: 6.5,
        note: 'Fruity',
      },
    ]);
    expect(screen.getByText('Feeding logged for Juniper')).toBeOnTheScreen();
  });

  it.each([
    ['Peak rise', '5.1', 'Enter 1× to 5×'],
    ['Flour', '0', 'Enter 1 g to 5,000 g'],
  ])('rejects %s of %s inline', async (label, text, expectedError) => {
    const { database } = await renderStarter([]);

    await press('Log feeding');
    await fillField(label, text);
    await press('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(listFeedings(database)).toEqual([]);
  });

  it('rejects a time in the future inline', async () => {
    const { database, dateTimePicker } = await renderStarter([]);
    dateTimePicker.open.mockResolvedValue(getSaturdayAt('13:11'));

    await press('Log feeding');
    await press(/^Time,/);
    await press('Save');

    expect(screen.getByText('Choose a time that has already passed')).toBeOnTheScreen();
    expect(listFeedings(database)).toEqual([]);
  });

  it('edits a feeding', async () => {
    const { database } = await renderStarter([{}]);

    await press(/^Today 08:10/);
    await fillField('Peak rise', '');
    await press('Save');

    expect(listFeedings(database)).toMatchObject([{ riseRatio: null, hoursToPeak: 5 }]);
  });

  it('asks before discarding a change', async () => {
    await renderStarter([]);

    await press('Log feeding');
    await press('1:1:1', 'radio');
    await press('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('Peaked now', () => {
  it('records the time to peak and the rise', async () => {
    const { database } = await renderStarter([UNMEASURED]);

    await press('Peaked now');
    await press('2.5×', 'radio');
    await press('Save');

    expect(listFeedings(database)).toMatchObject([{ hoursToPeak: 5, riseRatio: 2.5 }]);
  });

  it('keeps the time when the rise is skipped', async () => {
    const { database } = await renderStarter([UNMEASURED]);

    await press('Peaked now');
    await press('I didn’t measure');

    expect(listFeedings(database)).toMatchObject([{ hoursToPeak: 5, riseRatio: null }]);
  });

  it('asks for the rise once on a double tap', async () => {
    await renderStarter([UNMEASURED]);
    const button = screen.getByRole('button', { name: 'Peaked now' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await press('Save');

    expect(screen.queryByRole('heading', { name: 'How high did it rise?' })).toBeNull();
  });

  it('removes both values on Undo', async () => {
    const { database } = await renderStarter([UNMEASURED]);

    await press('Peaked now');
    await press('Save');
    await press('Undo');

    expect(listFeedings(database)).toMatchObject([UNMEASURED]);
  });
});

describe('deleting a feeding', () => {
  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('with the accessibility action and %s leaves %s', async (answer, expectedCount) => {
    const { database } = await renderStarter([{}]);

    await performAccessibilityAction(screen.getByRole('button', { name: /^Today/ }), 'delete');
    await press(answer);

    expect(listFeedings(database)).toHaveLength(expectedCount);
  });
});

describe('Export PDF', () => {
  it('shares a PDF of this starter with Pro', async () => {
    const { sharing } = await renderStarter([{}], grantPro(createTestServices()));

    await press('More actions');
    await press('Export PDF');

    expect(sharing.shareFile.mock.calls[0][0].name).toBe('Juniper.pdf');
  });

  it('opens the paywall and prints nothing without Pro', async () => {
    const { printer } = await renderStarter([{}]);

    await press('More actions');
    await press('Export PDF');

    expect(screen.getByRole('heading', { name: 'Put it on paper' })).toBeOnTheScreen();
    expect(printer.printToFile).not.toHaveBeenCalled();
  });

  it('continues after a purchase', async () => {
    const { sharing } = await renderStarter([{}]);

    await press('More actions');
    await press('Export PDF');
    await press('Subscribe');

    expect(sharing.shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('the chart', () => {
  const TODAY = { riseRatio: 2, hoursToPeak: 5 };
  const EARLIER = { riseRatio: 1.5, hoursToPeak: 8 };

  it('reads out the previous peak on a decrement', async () => {
    await renderStarter([TODAY, { ...EARLIER, fedAt: getSaturdayAt('08:10') - DAY_MS }]);

    await performAccessibilityAction(screen.getByRole('adjustable'), 'decrement');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'Yesterday 08:10, 1.5×, 8 h',
    });
  });

  it('extends to 90 days with hydration after a purchase', async () => {
    await renderStarter([TODAY, { ...EARLIER, fedAt: getSaturdayAt('08:10') - 60 * DAY_MS }]);
    expect(screen.getByRole('adjustable', { name: /^Chart of 1 peak\./ })).toBeOnTheScreen();

    await press(/^Unlock 90 days/);
    await press('Subscribe');

    expect(screen.getByRole('adjustable', { name: /^Chart of 2 peaks\./ })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Hydration' })).toBeChecked();
  });
});
