import { buildBake, getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';
import { buildDoughCheck } from '@test/fixtures/doughChecks';

import { addObservation, findDoughCheckAction, findDoughCheckFields } from './doughCheckRules';
import { delayRemainingSteps } from '../bakes/delayBake';

const roomProofRecipe = { retardHours: 0, proofMinutes: 75 };

function findFieldsAt(now, recipe = {}) {
  return findDoughCheckFields(buildBake({ recipe }, now), now);
}

function findActionAt(createdAt, verdict, { recipe = {}, now = createdAt } = {}) {
  const { result } = buildDoughCheck();
  const check = buildDoughCheck({
    createdAt,
    fields: findFieldsAt(createdAt, recipe),
    result: { ...result, verdict },
  });
  const action = findDoughCheckAction(check, buildBake({ recipe }, now), now);
  return action && (action.step?.kind ?? action.type);
}

describe('findDoughCheckFields', () => {
  it('reports the elapsed share of bulk', () => {
    expect(findFieldsAt(getSaturdayAt('16:40'))).toEqual({
      flourG: 500,
      hydrationPct: 75,
      roomTempC: 24,
      stage: 'bulk',
      isRefrigerated: false,
      progressRatio: 0.5,
    });
  });

  it('compares a delayed bulk with its original length', () => {
    const bake = delayRemainingSteps(buildBake(), getSaturdayAt('19:12'));

    expect(findDoughCheckFields(bake, getSaturdayAt('19:40'))).toMatchObject({
      stage: 'bulk',
      progressRatio: 1.1,
    });
  });

  it('reports the retard as a refrigerated proof', () => {
    expect(findFieldsAt(getSundayAt('01:30'))).toMatchObject({
      stage: 'proof',
      isRefrigerated: true,
      progressRatio: 0.5,
    });
  });

  it('reports dough as refrigerated during the preheat after a retard', () => {
    expect(findFieldsAt(getSundayAt('07:45'))).toMatchObject({ isRefrigerated: true });
  });

  it('counts the preheat as part of a room proof', () => {
    expect(findFieldsAt(getSaturdayAt('20:30'), roomProofRecipe)).toMatchObject({
      stage: 'proof',
      isRefrigerated: false,
      progressRatio: 0.5,
    });
  });

  it('returns null before bulk', () => {
    expect(findFieldsAt(getSaturdayAt('13:30'))).toBeNull();
  });
});

describe('findDoughCheckAction', () => {
  it.each([
    ['under', 'delay'],
    ['perfect', 'shape'],
    ['over', 'shape'],
  ])('answers %s in bulk with %s', (verdict, expected) => {
    expect(findActionAt(getSaturdayAt('18:40'), verdict)).toBe(expected);
  });

  it.each([
    ['perfect', null],
    ['over', 'preheat'],
  ])('answers %s in the retard with %s', (verdict, expected) => {
    expect(findActionAt(getSundayAt('05:00'), verdict)).toBe(expected);
  });

  it.each([
    [0, 'preheat'],
    [12, 'retard'],
  ])('answers perfect in a room proof before a retard of %d h with %s', (retardHours, expected) => {
    const recipe = { ...roomProofRecipe, retardHours };

    expect(findActionAt(getSaturdayAt('20:15'), 'perfect', { recipe })).toBe(expected);
  });

  it('offers nothing once the dough is in another stage', () => {
    expect(
      findActionAt(getSaturdayAt('19:00'), 'under', { now: getSaturdayAt('19:50') }),
    ).toBeNull();
  });

  it('offers nothing for a photo older than an hour', () => {
    expect(
      findActionAt(getSaturdayAt('17:00'), 'under', { now: getSaturdayAt('18:01') }),
    ).toBeNull();
  });
});

describe('addObservation', () => {
  const { fields } = buildDoughCheck();

  it('adds the rise in bulk', () => {
    expect(addObservation(fields, { risePct: 50 }).risePct).toBe(50);
  });

  it('ignores the rise once the dough is proofing', () => {
    expect(addObservation({ ...fields, stage: 'proof' }, { risePct: 50 }).risePct).toBeUndefined();
  });
});
