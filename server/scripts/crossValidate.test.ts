import { crossValidate, findMajorityLabel } from './crossValidate';

function buildSample(seriesId, doughColorShare, subject = 'dough') {
  return {
    series_id: seriesId,
    subject,
    measurements: {
      quality: { highlightLightness: 80, coarseContrast: 20, sharpness: 0.4, doughColorShare },
      surface: { tearShare: 0 },
      aeration: { bubbleCoverage: 0.03 },
    },
  };
}

describe('crossValidate', () => {
  it('does not fit a photo’s threshold to its own series', () => {
    const samples = [buildSample('dark', 0.3), buildSample('dark', 0.3), buildSample('pale', 0.9)];

    expect(crossValidate(samples).map(({ isAccepted }) => isAccepted)).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('fits the threshold to dough only', () => {
    const samples = [
      buildSample('dark', 0.3),
      buildSample('pale', 0.9),
      buildSample('tools', 0.1, 'not_dough'),
    ];

    expect(crossValidate(samples)[0].isAccepted).toBe(false);
  });
});

describe('findMajorityLabel', () => {
  it('ignores unknown labels', () => {
    const labels = ['unknown', 'unknown', 'unknown', 'under', 'perfect', 'perfect'];

    expect(findMajorityLabel(labels.map((label) => ({ label })))).toBe('perfect');
  });
});
