import { getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';
import { buildFeeding, buildStarter } from '@test/fixtures/starters';

import { listUpcomingStarterEvents } from './starterEvents';

const NOW = getSaturdayAt('09:00');
const starter = buildStarter({ feedingReminderOn: true, peakReminderOn: true });
const feeding = buildFeeding({ hoursToPeak: null });

function listEventTypes(...parameters: Parameters<typeof listUpcomingStarterEvents>) {
  return listUpcomingStarterEvents(...parameters).map(({ type }) => type);
}

it('lists the start of the peak and the next feeding', () => {
  expect(listUpcomingStarterEvents(starter, [feeding], NOW)).toEqual([
    { id: 'feeding-1:peak', type: 'peak', at: getSaturdayAt('13:10') },
    { id: 'feeding-1:feeding', type: 'feeding', at: getSundayAt('08:10') },
  ]);
});

it('lists only a feeding after a week in the fridge', () => {
  expect(listUpcomingStarterEvents(starter, [{ ...feeding, storage: 'fridge' }], NOW)).toEqual([
    { id: 'feeding-1:feeding', type: 'feeding', at: Date.parse('2027-01-16T08:10') },
  ]);
});

it('omits a peak that is logged', () => {
  expect(listEventTypes(starter, [{ ...feeding, hoursToPeak: 5 }], NOW)).toEqual(['feeding']);
});

it('omits past events', () => {
  expect(listEventTypes(starter, [feeding], getSaturdayAt('13:10'))).toEqual(['feeding']);
});

it('lists nothing when the reminders are off', () => {
  expect(listEventTypes(buildStarter(), [feeding], NOW)).toEqual([]);
});

it('lists nothing for an archived starter', () => {
  expect(listEventTypes({ ...starter, archived: true }, [feeding], NOW)).toEqual([]);
});
