import type { ManifestRow } from './manifest';
import type { Verdict } from '../../src/domain/doughCheck/contract';
import {
  calculatePhotoLikelihoods,
  findRetakeReason,
  type PhotoModel,
} from '../src/assessment/photoModel';
import { type Assessment, assessReadiness } from '../src/assessment/readiness';
import type { PhotoMeasurements } from '../src/photo/measurePhoto';
import { calculateMedian, calculateQuantile } from '../src/statistics';
import { BASELINE_FIELDS } from '../test/createForm';

/** The share of training dough that may be rejected: half of the 5% allowed on unseen photos. */
const TRAINING_REJECTION_SHARE = 0.025;

export interface Sample extends ManifestRow {
  measurements: PhotoMeasurements;
}

export interface Prediction extends Sample, Assessment {
  isAccepted: boolean;
}

export function fitPhotoModel(samples: readonly Sample[]): PhotoModel {
  const doughs = samples.filter(({ subject }) => subject === 'dough');
  const colorShares = doughs.map(({ measurements }) => measurements.quality.doughColorShare);
  return {
    minDoughColorShare: calculateQuantile(colorShares, TRAINING_REJECTION_SHARE),
    medianBubbleCoverage: calculateMedian(
      doughs.map(({ measurements }) => measurements.aeration.bubbleCoverage),
    ),
  };
}

export function findMajorityLabel(samples: readonly Sample[]): Verdict {
  const counts: Record<Verdict, number> = { under: 0, perfect: 0, over: 0 };
  let majorityLabel: Verdict = 'under';
  for (const { label } of samples) {
    if (label === 'unknown') continue;
    counts[label] += 1;
    if (counts[label] > counts[majorityLabel]) majorityLabel = label;
  }
  return majorityLabel;
}

/** Predicts each photo, with no optional field, by a model fitted to the other series. */
export function crossValidate(samples: readonly Sample[]): Prediction[] {
  return samples.map((sample) => {
    const model = fitPhotoModel(samples.filter(({ series_id }) => series_id !== sample.series_id));
    return {
      ...sample,
      ...assessReadiness(BASELINE_FIELDS, calculatePhotoLikelihoods(sample.measurements, model)),
      isAccepted: findRetakeReason(sample.measurements.quality, model) === null,
    };
  });
}
