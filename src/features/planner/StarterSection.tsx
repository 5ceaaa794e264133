import { memo, type ReactNode } from 'react';

import { strengthSchema, type Strength } from '@/domain/bakes/bake';
import type { Plan, StarterOption } from '@/domain/planner/resolvePlan';
import { StarterWarnings } from '@/features/starters/StarterWarnings';
import { useLocalization, type Localization } from '@/i18n/localization';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/Chip';
import { Field } from '@/ui/form/Field';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

import { FeedingOffer } from './FeedingOffer';
import type { PlanSectionProps } from './planSection';
import type { UpdatePlanValues } from './usePlanForm';

/** No id is empty, so this option value stands for a starter that the app does not track. */
const UNTRACKED_STARTER = '';

function describeStrengthSource(
  { t }: Localization,
  { starterOption, starterStatus, bakePlan }: Plan,
): string {
  if (!starterOption) return t('planner.starter.byHand');
  const { name } = starterOption.starter;
  if (!starterStatus?.strength) return t('planner.starter.noRiseData', { name });
  const { strength, health } = starterStatus;
  return t(
    strength === bakePlan.strength ? 'planner.starter.fromScore' : 'planner.starter.overridden',
    {
      name,
      score: health.score,
      strength: t(`common.strength.${strength}`).toLowerCase(),
    },
  );
}

interface StarterChoiceProps {
  starterOptions: readonly StarterOption[];
  starterId: string | null;
  strength: Strength;
  strengthSource: string;
  updateValues: UpdatePlanValues;
}

const StarterChoice = memo(function StarterChoice({
  starterOptions,
  starterId,
  strength,
  strengthSource,
  updateValues,
}: StarterChoiceProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Card>
      {starterOptions.length > 0 && (
        <ChipGroup
          label={t('planner.starter.title')}
          options={[
            ...starterOptions.map(({ starter }) => ({ value: starter.id, label: starter.name })),
            { value: UNTRACKED_STARTER, label: t('planner.starter.none') },
          ]}
          value={starterId ?? UNTRACKED_STARTER}
          onChange={(id) =>
            updateValues({
              starterId: id === UNTRACKED_STARTER ? null : id,
              strengthOverride: null,
            })
          }
        />
      )}
      <Field label={t('planner.starter.strength')}>
        <SegmentedControl
          label={t('planner.starter.strength')}
          options={strengthSchema.options.map((value) => ({
            value,
            label: t(`common.strength.${value}`),
          }))}
          value={strength}
          onChange={(strengthOverride) => updateValues({ strengthOverride })}
        />
        <Text variant="caption" color="textMuted">
          {strengthSource}
        </Text>
      </Field>
    </Card>
  );
});

export function StarterSection({
  starterOptions,
  ...props
}: PlanSectionProps & { starterOptions: readonly StarterOption[] }): ReactNode {
  const { plan, updateValues } = props;
  const localization = useLocalization();
  const { t } = localization;
  const { starterOption, starterStatus, bakePlan } = plan;
  return (
    <Section title={t('planner.starter.title')}>
      <StarterChoice
        starterOptions={starterOptions}
        starterId={bakePlan.starterId}
        strength={bakePlan.strength}
        strengthSource={describeStrengthSource(localization, plan)}
        updateValues={updateValues}
      />
      {starterStatus && <StarterWarnings warnings={starterStatus.warnings.slice(0, 1)} />}
      {starterOption?.isWritable && (
        <FeedingOffer {...props} starterName={starterOption.starter.name} />
      )}
    </Section>
  );
}
