import fc from 'fast-check';

import { assessReadiness } from './readiness';
import { BASELINE_FIELDS } from '../../test/createForm';

const NEUTRAL_PHOTO = { under: 1, perfect: 1, over: 1 };

function assessFields(fields, photoLikelihoods = NEUTRAL_PHOTO) {
  return assessReadiness({ ...BASELINE_FIELDS, ...fields }, photoLikelihoods);
}

describe('assessReadiness', () => {
  it.each([
    [{ stage: 'bulk', progressRatio: 0 }, 'under'],
    [{ stage: 'bulk', progressRatio: 0.5 }, 'under'],
    [{ stage: 'bulk', progressRatio: 1 }, 'perfect'],
    [{ stage: 'bulk', progressRatio: 2 }, 'over'],
    [{ risePct: 0 }, 'under'],
    [{ risePct: 50 }, 'perfect'],
    [{ risePct: 100 }, 'over'],
    [{ risePct: 50, roomTempC: 18 }, 'under'],
    [{ risePct: 100, roomTempC: 18 }, 'perfect'],
    [{ pokeResponse: 'fast' }, 'under'],
    [{ pokeResponse: 'slow' }, 'perfect'],
    [{ pokeResponse: 'none' }, 'over'],
    [{ stage: 'proof', isRefrigerated: true, progressRatio: 0.1 }, 'under'],
    [{ stage: 'proof', isRefrigerated: true, progressRatio: 2 }, 'perfect'],
    [{ isRefrigerated: true, progressRatio: 1, pokeResponse: 'fast' }, 'under'],
  ])('rates %j as %s', (fields, expectedVerdict) => {
    expect(assessFields(fields).verdict).toBe(expectedVerdict);
  });

  it('weights the rise above the elapsed time', () => {
    expect(assessFields({ progressRatio: 1.5, risePct: 20 }).verdict).toBe('under');
  });

  it('is less confident when the rise and the elapsed time disagree', () => {
    const agreement = assessFields({ progressRatio: 1, risePct: 50 });
    const disagreement = assessFields({ progressRatio: 2, risePct: 50 });

    expect(disagreement.confidence).toBeLessThan(agreement.confidence - 0.2);
  });

  it('is less confident about a poke of cold dough', () => {
    const warm = assessFields({ pokeResponse: 'slow' });
    const cold = assessFields({ pokeResponse: 'slow', isRefrigerated: true });

    expect(cold.confidence).toBeLessThan(warm.confidence);
  });

  it.each([
    ['bulk', { pokeResponse: 'none' }],
    ['proof', { risePct: 200 }],
  ])('in %s ignores %j', (stage, fields) => {
    expect(assessFields({ stage, ...fields })).toEqual(assessFields({ stage }));
  });

  it('lets the photo decide a borderline case', () => {
    const verdicts = [1.3, 1 / 1.3].map(
      (under) => assessFields({ progressRatio: 0.8 }, { ...NEUTRAL_PHOTO, under }).verdict,
    );

    expect(verdicts).toEqual(['under', 'perfect']);
  });

  it('keeps the confidence between 0.33 and 0.85', () => {
    const fieldsArbitrary = fc.record(
      {
        roomTempC: fc.double({ min: 10, max: 35, noNaN: true }),
        stage: fc.constantFrom('bulk', 'proof'),
        isRefrigerated: fc.boolean(),
        progressRatio: fc.double({ min: 0, max: 10, noNaN: true }),
        risePct: fc.double({ min: 0, max: 300, noNaN: true }),
        pokeResponse: fc.constantFrom('fast', 'slow', 'none'),
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(fieldsArbitrary, (fields) => {
        const { confidence } = assessFields(fields);
        expect(confidence).toBeGreaterThanOrEqual(0.33);
        expect(confidence).toBeLessThanOrEqual(0.85);
      }),
      { seed: 1 },
    );
  });
});
