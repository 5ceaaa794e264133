import type { ReactNode } from 'react';

import type { BakeFocus } from '@/domain/bakes/bakeFocus';
import { BreadIllustration } from '@/ui/illustrations/BreadIllustration';
import { JarIllustration } from '@/ui/illustrations/JarIllustration';

import { isTaskDue } from './focusPresentation';
import { StepIllustration } from './StepIllustration';

export function FocusIllustration({ focus, size }: { focus: BakeFocus; size: number }): ReactNode {
  const { bake, event, status, step } = focus;
  if (status === 'waiting') return <StepIllustration kind={step.kind} size={size} />;
  if (event.type === 'feeding') return <JarIllustration phase="rising" size={size} />;
  if (event.type === 'stepStart' && isTaskDue(focus))
    return <StepIllustration kind={event.step.kind} size={size} />;
  return <BreadIllustration appearance={bake.recipe.appearance} size={size} />;
}
