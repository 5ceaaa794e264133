import type { ReactNode } from 'react';

import type { BakeFocus } from '@/domain/bakes/bakeFocus';
import { openBake } from '@/features/bakes/bakeNavigation';
import { formatNextEvents, getFocusTitle } from '@/features/bakes/focusPresentation';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Touchable } from '@/ui/Touchable';

interface BakeLinkProps {
  focus: BakeFocus;
  now: number;
  children: ReactNode;
}

/** The part of a bake's card that opens the bake. Screen readers hear clock times, not a countdown. */
export function BakeLink({ focus, now, children }: BakeLinkProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const nextEvent = formatNextEvents(localization, focus, now, 1);
  const label = [
    focus.bake.recipe.title,
    getFocusTitle(localization, focus),
    focus.status === 'due' && t('bakes.status.now'),
    focus.status === 'overdue' && t('bakes.status.overdue'),
    nextEvent !== '' && `${t('bakes.status.next')} ${nextEvent}`,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable label={label} onPress={() => openBake(focus.bake.id)} style={{ gap: spacing.md }}>
      {children}
    </Touchable>
  );
}
