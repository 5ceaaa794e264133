import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Bake } from '@/domain/bakes/bake';
import { canCheckDough, type BakeFocus } from '@/domain/bakes/bakeFocus';
import { CheckDoughButton } from '@/features/doughCheck/CheckDoughButton';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { runAction } from '@/ui/overlay/toast';
import { Text } from '@/ui/Text';
import { useIsNarrow } from '@/ui/useIsNarrow';

import { runChangeTime } from './bakeCommands';
import { FocusIllustration } from './FocusIllustration';
import { getFocusTitle, getFocusTone } from './focusPresentation';
import { FocusTimer } from './FocusTimer';
import { PhaseProgress } from './PhaseProgress';

function ChangeTimeButton({ bake }: { bake: Bake }): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  return (
    <Button
      isCompact
      icon={CalendarClock}
      label={t('bakes.action.changeTime')}
      onPress={() => runAction(() => runChangeTime(services, bake))}
    />
  );
}

/** Heads a running bake. */
export function BakeStatusCard({ focus }: { focus: BakeFocus }): ReactNode {
  const localization = useLocalization();
  const isNarrow = useIsNarrow();
  const { bake } = focus;
  const isPlanned = bake.status === 'planned';
  const hasButton = isPlanned || canCheckDough(focus);
  return (
    <Card tone={getFocusTone(focus)}>
      <Row wraps={hasButton}>
        <Column gap="none" style={styles.timer}>
          <Text variant="label">{getFocusTitle(localization, focus)}</Text>
          <FocusTimer focus={focus} size="medium" />
        </Column>
        {hasButton && (
          <Column style={styles.button}>
            {isPlanned ? <ChangeTimeButton bake={bake} /> : <CheckDoughButton bakeId={bake.id} />}
          </Column>
        )}
        {!hasButton && !isNarrow && <FocusIllustration focus={focus} size={76} />}
      </Row>
      <PhaseProgress focus={focus} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // As wide as a four-digit countdown, so that the row does not wrap and unwrap as the digits change.
  timer: { minWidth: 150, flexGrow: 100, flexShrink: 1 },
  // The timer takes the free width of a shared line. On its own line, the button takes it.
  button: { flexGrow: 1 },
});
