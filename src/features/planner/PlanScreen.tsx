import { memo, useMemo, useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import type { PlanValues } from '@/domain/planner/planValues';
import { resolvePlan, type Plan, type StarterOption } from '@/domain/planner/resolvePlan';
import { calculateBulkMinutes } from '@/domain/schedule/bulkDuration';
import { replaceWithBake } from '@/features/bakes/bakeNavigation';
import { StepTimeline } from '@/features/bakes/timeline/StepTimeline';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useSheetForm } from '@/ui/form/useSheetForm';
import { Column } from '@/ui/layout';
import { showToast } from '@/ui/overlay/toast';
import { AnchoredScrollBody } from '@/ui/screen/AnchoredScrollBody';
import { SheetScreen } from '@/ui/screen/SheetScreen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useIsFirstRender } from '@/ui/useIsFirstRender';

import { BulkCalibrationCard } from './BulkCalibrationCard';
import { isProofMainField, MainFields } from './FormulaFields';
import { IngredientSection } from './IngredientSection';
import { OptionsSection } from './OptionsSection';
import { OverviewCard } from './OverviewCard';
import { PlanAlternatives } from './PlanAlternatives';
import { loadPlanDefaults, type PlanDefaults } from './planDefaults';
import { DoughNotes, TimingNotes } from './PlanNotes';
import type { PlanParams } from './planParams';
import type { PlanSectionProps } from './planSection';
import { PreviousBakeCard } from './PreviousBakeCard';
import { RecipeCard } from './RecipeCard';
import { startBake } from './startBake';
import { StarterSection } from './StarterSection';
import { TimeSection } from './TimeSection';
import { usePlanContext } from './usePlanContext';
import { usePlanForm } from './usePlanForm';

function StepPreview({ plan }: { plan: Plan }): ReactNode {
  const { t } = useLocalization();

  function findWarning(taskAt: number): string | null {
    const conflict = plan.conflicts.find(({ task }) => task.startAt === taskAt);
    return conflict ? t(`planner.overview.stepWarning.${conflict.period.kind}`) : null;
  }

  return (
    <Section title={t('planner.steps')}>
      <StepTimeline bake={plan.preview} now={plan.request.now} findWarning={findWarning} />
    </Section>
  );
}

function PlanFooter({ plan, onStart }: { plan: Plan; onStart: () => void }): ReactNode {
  const { t, formatDuration } = useLocalization();
  const bulkMinutes = calculateBulkMinutes(plan.request.input);
  return (
    <>
      <Column accessible gap="none" style={{ minWidth: '38%', maxWidth: '60%' }}>
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('planner.bulk')}
        </Text>
        <Text variant="number" maxFontSizeMultiplier={1.3}>
          {formatDuration(bulkMinutes, { keepZeroMinutes: true })}
        </Text>
      </Column>
      <Button variant="primary" label={t('planner.start')} onPress={onStart} fills />
    </>
  );
}

interface PlanBodyProps extends PlanSectionProps {
  defaults: PlanDefaults;
  control: Control<PlanValues>;
  starterOptions: readonly StarterOption[];
  getValues: () => PlanValues;
}

// A change of form state, such as the first edit making it dirty, renders the screen but not this.
const PlanBody = memo(function PlanBody({
  defaults,
  control,
  starterOptions,
  getValues,
  ...sectionProps
}: PlanBodyProps): ReactNode {
  const { t } = useLocalization();
  const { plan, values, updateValues } = sectionProps;
  const isProofMain = isProofMainField(values);
  const isFirstRender = useIsFirstRender();
  const header = (
    <>
      {defaults.isRecipeMissing && values.recipeId === null && (
        <Banner message={t('planner.recipe.missing')} />
      )}
      <RecipeCard recipe={plan.bakePlan.recipe} updateValues={updateValues} />
      {defaults.bakeLog && values.recipeId === defaults.values.recipeId && (
        <PreviousBakeCard bakeLog={defaults.bakeLog} />
      )}
      <TimeSection {...sectionProps} />
      <OverviewCard plan={plan} />
      <PlanAlternatives {...sectionProps} />
    </>
  );
  return (
    <AnchoredScrollBody header={header}>
      <MainFields control={control} isProofMain={isProofMain} />
      <DoughNotes plan={plan} values={values} />
      <TimingNotes plan={plan} />
      <OptionsSection
        control={control}
        isProofMain={isProofMain}
        getValues={getValues}
        updateValues={updateValues}
      />
      {!isFirstRender && (
        <>
          <StarterSection {...sectionProps} starterOptions={starterOptions} />
          <BulkCalibrationCard />
          <StepPreview plan={plan} />
          <IngredientSection control={control} plan={plan} values={values} />
        </>
      )}
    </AnchoredScrollBody>
  );
});

export function PlanScreen({ params }: { params: PlanParams }): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const [defaults] = useState(() => loadPlanDefaults(services.database, params));
  const { form, values, getValues, updateValues } = usePlanForm(defaults.values);
  const context = usePlanContext();
  const plan = useMemo(() => resolvePlan(values, context), [values, context]);
  const { submit } = useSheetForm(
    form,
    (validValues) => startBake(services, validValues, context),
    {
      onSaved: () => replaceWithBake(context.bakeId),
      onInvalid: () => showToast({ tone: 'error', message: t('planner.fixValues') }),
    },
  );

  return (
    <SheetScreen title={t('planner.title')} footer={<PlanFooter plan={plan} onStart={submit} />}>
      <PlanBody
        defaults={defaults}
        control={form.control}
        plan={plan}
        values={values}
        starterOptions={context.starterOptions}
        getValues={getValues}
        updateValues={updateValues}
      />
    </SheetScreen>
  );
}
