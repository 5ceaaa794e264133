import {
  buildBake,
  getSaturdayAt,
  getStep,
  getSundayAt,
  STARTER_FEEDING,
} from '@test/fixtures/bakes';
import { advanceTimers, press, setClock } from '@test/renderApp';
import { renderWithBakes } from '@test/renderWithBakes';
import { fireEvent, screen } from 'expo-router/testing-library';

import { getFinishAt } from '@/domain/bakes/bakeTimes';
import { Text } from '@/ui/Text';

import { BakeSummaryCard } from './BakeSummaryCard';
import { FeaturedBakeCard } from './FeaturedBakeCard';

const now = getSaturdayAt('15:21:18');
const bulkBake = buildBake({}, now);

function listBakeTitles() {
  return screen.getAllByText(/^(Country loaf|Rye)$/).map(({ props }) => props.children);
}

describe('the featured bake', () => {
  it('shows the current step, the countdown and what comes next', async () => {
    await renderWithBakes([bulkBake], now);

    expect(screen.getByText('Bulk fermentation')).toBeOnTheScreen();
    expect(screen.getByLabelText('18 min 42 s until fold 3 of 4')).toBeOnTheScreen();
    expect(screen.getByText('Fold 15:40 · Shape 19:10')).toBeOnTheScreen();
  });

  it('counts down with the clock', async () => {
    const { services } = await renderWithBakes([bulkBake], now);

    await setClock(services, '2027-01-09T15:21:19');

    expect(screen.getByLabelText('18 min 41 s until fold 3 of 4')).toBeOnTheScreen();
  });

  it('does not re-render the card on a tick', async () => {
    const { services } = await renderWithBakes([bulkBake], now);
    const propsBeforeTick = screen.UNSAFE_getByType(FeaturedBakeCard).props;

    await setClock(services, '2027-01-09T15:21:19');

    expect(screen.UNSAFE_getByType(FeaturedBakeCard).props).toBe(propsBeforeTick);
  });

  it('re-renders only the changed figure on a tick', async () => {
    const { services } = await renderWithBakes([bulkBake], now);
    const propsBeforeTick = screen.UNSAFE_getAllByType(Text.type).map(({ props }) => props);

    await setClock(services, '2027-01-09T15:21:19');

    const renderedTexts = screen
      .UNSAFE_getAllByType(Text.type)
      .filter(({ props }) => !propsBeforeTick.includes(props));
    expect(renderedTexts.map(({ props }) => props.children)).toEqual([41]);
  });

  it('shows a fold that has become due, and how late it is', async () => {
    const { services } = await renderWithBakes([bulkBake], now);

    await setClock(services, '2027-01-09T15:46');

    expect(screen.getByText('Fold 3 of 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('6 min late')).toBeOnTheScreen();
  });

  it('says which step Mark done applies to', async () => {
    await renderWithBakes([bulkBake], now);

    expect(screen.getByText('Mark done completes: Fold 3 of 4')).toBeOnTheScreen();
  });

  it('opens the bake', async () => {
    await renderWithBakes([bulkBake], now);

    await press(/^Country loaf, Bulk fermentation/);

    expect(screen).toHavePathname('/bakes/bake-1');
  });
});

describe('Delay 30 min', () => {
  it('names the new finish time', async () => {
    await renderWithBakes([bulkBake], now);

    await press('Delay 30 min');

    expect(screen.getByText('Delayed 30 min. Ready Sun 09:30.')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const { getStoredBake } = await renderWithBakes([bulkBake], now);
    await press('Delay 30 min');

    await press('Undo');

    expect(getStoredBake()).toEqual(bulkBake);
  });

  it('offers to keep the finish time by shortening the retard', async () => {
    const { getStoredBake } = await renderWithBakes([bulkBake], now);
    await press('Delay 30 min');

    await press('Shorten retard');

    expect(getFinishAt(getStoredBake())).toBe(getSundayAt('09:00'));
  });

  it('reports a failed write and leaves the bake as it was', async () => {
    const { services, getStoredBake } = await renderWithBakes([bulkBake], now);
    jest.spyOn(console, 'error').mockImplementation();
    services.database.orm.run('PRAGMA query_only = ON');

    await press('Delay 30 min');

    expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
    expect(getStoredBake()).toEqual(bulkBake);
  });
});

describe('a double tap', () => {
  it('on Mark done completes one fold', async () => {
    const { getStoredBake } = await renderWithBakes([bulkBake], now);

    await press('Mark done');
    await press('Mark done');

    expect(getStep(getStoredBake(), 'fold', 3).state).toBe('pending');
  });

  it('on Start now does not mark the mix done', async () => {
    const plannedBake = buildBake({ startAt: getSaturdayAt('18:00') }, now);
    const { getStoredBake } = await renderWithBakes([plannedBake], now);

    await press('Start now');
    await press('Mark done');

    expect(getStep(getStoredBake(), 'mix').state).toBe('current');
  });

  it('is over after a second', async () => {
    const { services, getStoredBake } = await renderWithBakes([bulkBake], now);
    await press('Mark done');
    await setClock(services, '2027-01-09T15:21:19');

    await press('Mark done');

    expect(getStep(getStoredBake(), 'fold', 3).state).toBe('done');
  });
});

describe('a baker who overslept', () => {
  const retardBake = buildBake({}, getSaturdayAt('22:00'));

  it('reads that the preheat is 2 h overdue', async () => {
    await renderWithBakes([retardBake], getSundayAt('09:30'));

    expect(screen.getByText('Preheat to 245 °C')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 h overdue')).toBeOnTheScreen();
  });

  it('starts the preheat with Start now', async () => {
    const { getStoredBake } = await renderWithBakes([retardBake], getSundayAt('09:30'));

    await press('Start now');

    expect(getStep(getStoredBake(), 'bake').startAt).toBe(getSundayAt('10:15'));
  });
});

describe('several bakes', () => {
  const ryeBake = buildBake(
    { id: 'rye', startAt: getSaturdayAt('16:00'), recipe: { title: 'Rye' } },
    now,
  );
  const pressFirstDelay = async () => {
    fireEvent.press(screen.getAllByRole('button', { name: 'Delay 30 min' })[0]);
    await advanceTimers();
  };

  it('lead with the one that needs the baker soonest', async () => {
    await renderWithBakes([ryeBake, bulkBake], now);

    expect(listBakeTitles()).toEqual(['Country loaf', 'Rye']);
  });

  it('take two quick delays on the same bake', async () => {
    const { getStoredBake } = await renderWithBakes([bulkBake, ryeBake], now);

    await pressFirstDelay();
    await pressFirstDelay();

    expect(getFinishAt(getStoredBake())).toBe(getSundayAt('10:00'));
  });

  it('render only the card of the bake that changed', async () => {
    await renderWithBakes([bulkBake, ryeBake], now);
    const getRyeCardProps = () => screen.UNSAFE_getByType(BakeSummaryCard).props;
    const propsBeforeDelay = getRyeCardProps();

    await pressFirstDelay();

    expect(getRyeCardProps()).toBe(propsBeforeDelay);
  });

  it('reorder shortly after a delay', async () => {
    await renderWithBakes([bulkBake, ryeBake], now);
    await pressFirstDelay();

    await advanceTimers(1500);

    expect(listBakeTitles()).toEqual(['Rye', 'Country loaf']);
  });
});

it('marks the starter of a planned bake as fed', async () => {
  await renderWithBakes(
    [buildBake({ starterFeeding: STARTER_FEEDING }, getSaturdayAt('07:00'))],
    getSaturdayAt('08:10'),
  );

  await press('Mark fed');

  expect(screen.getByLabelText('5 h 0 min until mixing')).toBeOnTheScreen();
});
