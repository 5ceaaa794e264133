import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Step } from '@/domain/bakes/bake';
import type { BakeFocus } from '@/domain/bakes/bakeFocus';
import {
  getEffectiveEndAt,
  getEffectiveMinutes,
  getEffectiveStartAt,
  isPhase,
} from '@/domain/bakes/steps';
import { clamp } from '@/domain/math';
import { useLocalization } from '@/i18n/localization';
import { useClockSelector } from '@/services/useClock';
import { createThemedStyles } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { Row } from '@/ui/layout';

function calculateElapsedPct(phase: Step, now: number): number {
  const startAt = getEffectiveStartAt(phase);
  const elapsedPct = Math.floor(((now - startAt) / (getEffectiveEndAt(phase) - startAt)) * 100);
  return clamp(elapsedPct, { min: 0, max: 100 });
}

function CurrentFill({ phase }: { phase: Step }): ReactNode {
  const elapsedPct = useClockSelector((now) => calculateElapsedPct(phase, now));
  return <View style={[useStyles().fill, { width: `${elapsedPct}%` }]} />;
}

/** One segment per phase, for a filled card. */
export function PhaseProgress({ focus }: { focus: BakeFocus }): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const phases = focus.bake.steps.filter((step) => isPhase(step) && step.state !== 'skipped');
  const number = phases.findIndex(({ id }) => id === focus.step.id) + 1;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('bakes.status.progress', { number, total: phases.length })}
      gap="xs"
    >
      {phases.map((phase) => (
        // The square root keeps a 15-minute phase visible beside a 12-hour one.
        <View
          key={phase.id}
          style={[styles.track, { flexGrow: Math.sqrt(getEffectiveMinutes(phase)) }]}
        >
          {phase.state === 'done' && <View style={styles.fill} />}
          {phase.state === 'current' && phase.actualStartAt !== null && (
            <CurrentFill phase={phase} />
          )}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexBasis: 10,
    height: 10,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.trackOnFill,
  },
  fill: { height: '100%', backgroundColor: colors.progressOnFill },
}));
