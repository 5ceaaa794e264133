import { useState, type ReactNode } from 'react';

import { findStarter } from '@/db/starterRepository';
import { starters } from '@/db/tables/starters';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import { isBakeRunning, type Bake } from '@/domain/bakes/bake';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { IngredientList } from '@/ui/IngredientList';
import { MethodList } from '@/ui/MethodList';
import { runAction } from '@/ui/overlay/toast';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

import { showFeedingDialog, showStepDialog } from './StepDialog';
import { StepTimeline } from './timeline/StepTimeline';

type SectionName = 'steps' | 'ingredients' | 'method';

function BakeIngredients({ bake }: { bake: Bake }): ReactNode {
  const starter = useDatabaseQuery([starters], findStarter, bake.starterId ?? '');
  return <IngredientList recipe={bake.recipe} starterHydrationPct={starter?.hydrationPct} />;
}

/** Steps, Ingredients and, for a recipe that has one, Method. `bake` must be advanced to `now`. */
export function BakeSections({ bake, now }: { bake: Bake; now: number }): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const [section, setSection] = useState<SectionName>('steps');
  const sections: SectionName[] =
    bake.recipe.method === '' ? ['steps', 'ingredients'] : ['steps', 'ingredients', 'method'];
  return (
    <>
      <SegmentedControl
        label={t('bakes.section.label')}
        options={sections.map((value) => ({ value, label: t(`bakes.section.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'steps' && (
        <StepTimeline
          bake={bake}
          now={now}
          onPressStep={(step) => runAction(() => showStepDialog(services, bake, step))}
          onPressFeeding={(feeding) => runAction(() => showFeedingDialog(services, bake, feeding))}
        />
      )}
      {section === 'steps' && isBakeRunning(bake) && (
        <Text variant="caption" color="textMuted" align="center">
          {t('bakes.timeline.hint')}
        </Text>
      )}
      {section === 'ingredients' && <BakeIngredients bake={bake} />}
      {section === 'method' && <MethodList method={bake.recipe.method} />}
    </>
  );
}
