import { listNextSteps } from './nextSteps';
import { BASELINE_FIELDS } from '../../test/createForm';
import { en } from '../messages/en';

const RETARD = { stage: 'proof', isRefrigerated: true };

function listSteps(verdict, fields) {
  return listNextSteps(verdict, { ...BASELINE_FIELDS, ...fields }, en);
}

describe('listNextSteps', () => {
  it.each([
    [18, 'another 120 minutes'],
    [24, 'another 75 minutes'],
    [30, 'another 45 minutes'],
  ])('at %d °C extends bulk by %s', (roomTempC, expectedText) => {
    const [step] = listSteps('under', { stage: 'bulk', progressRatio: 0.7, roomTempC });

    expect(step).toContain(expectedText);
  });

  it('names the target rise for the room temperature', () => {
    expect(listSteps('under', { stage: 'bulk', roomTempC: 21 })[1]).toContain('about 75%');
  });

  it.each([
    ['perfect', { stage: 'bulk' }, 'Shape within the next 30 minutes'],
    ['over', { stage: 'bulk' }, 'Shape now'],
    ['under', { pokeResponse: 'fast' }, 'proof, covered, for another 45 minutes'],
    ['perfect', { stage: 'proof' }, 'bake within the next 15 minutes'],
    ['over', { stage: 'proof' }, 'Bake as soon as the oven is hot'],
    ['under', { ...RETARD, progressRatio: 0.2 }, 'Leave it in the fridge'],
    ['under', { ...RETARD, progressRatio: 1, pokeResponse: 'fast' }, '60 minutes on the worktop'],
    ['perfect', RETARD, 'bake straight from the fridge'],
    ['over', RETARD, 'Start the oven now'],
    ['perfect', {}, 'shape it, or bake it if it’s already shaped'],
  ])('for %s with %j starts with "%s"', (verdict, fields, expectedText) => {
    expect(listSteps(verdict, fields)[0]).toContain(expectedText);
  });

  it.each([
    ['under', { stage: 'bulk', progressRatio: 0.24, risePct: 50 }, 'unusual this early'],
    ['perfect', { stage: 'bulk', progressRatio: 2, risePct: 30 }, 'short of the usual 50%'],
    ['under', { stage: 'proof', progressRatio: 0.1, pokeResponse: 'slow' }, 'this early too'],
  ])('explains why %s disagrees with the answer in %j', (verdict, fields, expectedText) => {
    expect(listSteps(verdict, fields)[1]).toContain(expectedText);
  });

  it('allows for a cold retard after a finished room proof', () => {
    expect(listSteps('perfect', { stage: 'proof' })).toContain(en.proof.chillIfPlanned);
  });

  it('warns that a warm room is fast', () => {
    expect(listSteps('under', { stage: 'bulk', roomTempC: 28 })).toContain(en.room.warm);
  });

  it('does not mention the room for dough in the fridge', () => {
    expect(listSteps('under', { ...RETARD, roomTempC: 28 })).not.toContain(en.room.warm);
  });

  it('says that a large batch cools slowly', () => {
    expect(listSteps('perfect', { stage: 'bulk', flourG: 2000 })).toContain(en.bulk.divideBatch);
  });

  it('adds a caution when the photo is the only evidence', () => {
    expect(listSteps('perfect', { stage: 'bulk' })).toContain(en.photoOnlyCaution);
  });

  it('omits the caution when there is other evidence', () => {
    expect(listSteps('perfect', { risePct: 50 })).not.toContain(en.photoOnlyCaution);
  });
});
