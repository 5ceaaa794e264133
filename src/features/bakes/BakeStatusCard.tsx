import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { canCheckDough, type BakeFocus } from '@/domain/bakes/bakeFocus';
import { CheckDoughButton } from '@/features/dough-check/CheckDoughButton';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { runAction } from '@/ui/overlay/toast';
import { Text } from '@/ui/Text';

import { runChangeTime } from './bakeCommands';
import { FocusIllustration } from './FocusIllustration';
import { getFocusTitle, getFocusTone } from './focusPresentation';
import { FocusTimer } from './FocusTimer';
import { PhaseProgress } from './PhaseProgress';

function StatusAccessory({ focus }: { focus: BakeFocus }): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const { bake } = focus;
  if (bake.status === 'planned') {
    return (
      <Button
        isCompact
        icon={CalendarClock}
        label={t('bakes.action.changeTime')}
        onPress={() => runAction(() => runChangeTime(services, bake))}
      />
    );
  }
  if (canCheckDough(focus)) return <CheckDoughButton bakeId={bake.id} />;
  return <FocusIllustration focus={focus} size={76} />;
}

/** Heads a running bake. */
export function BakeStatusCard({ focus }: { focus: BakeFocus }): ReactNode {
  const localization = useLocalization();
  return (
    <Card tone={getFocusTone(focus)}>
      <Row wraps>
        <Column gap="none" style={styles.timer}>
          <Text variant="label">{getFocusTitle(localization, focus)}</Text>
          <FocusTimer focus={focus} size="medium" />
        </Column>
        <Column style={styles.accessory}>
          <StatusAccessory focus={focus} />
        </Column>
      </Row>
      <PhaseProgress focus={focus} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // As wide as a four-digit countdown, so that the row does not wrap and unwrap as the digits change.
  timer: { minWidth: 150, flexGrow: 100, flexShrink: 1 },
  // The timer takes the free width of a shared line. On its own line, the accessory takes it.
  accessory: { flexGrow: 1 },
});
