import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';

import type { Bake } from '@/domain/bakes/bake';
import { findRetardShortening } from '@/domain/bakes/delayBake';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { runAction } from '@/ui/overlay/toast';
import { Text } from '@/ui/Text';

import { runAcceptFinishTime, runShortenRetard } from './bakeCommands';

/** Offers to keep the finish time of a bake that has slipped. `bake` must be advanced. */
export function RetardOffer({ bake }: { bake: Bake }): ReactNode {
  const { t, formatDuration, formatWeekdayTime } = useLocalization();
  const services = useServices();
  const shortening = findRetardShortening(bake);
  if (!shortening) return null;
  const duration = formatDuration(shortening.retardMin);
  return (
    <Card tone="inset">
      <Row gap="md" align="flex-start">
        <Icon icon={Snowflake} color="secondaryText" />
        <Column gap="none" fills>
          <Text isBold>
            {t('bakes.retardOffer.title', { time: formatWeekdayTime(bake.targetFinishAt) })}
          </Text>
          <Text>
            {shortening.keepsFinishTime
              ? t('bakes.retardOffer.message', { duration })
              : t('bakes.retardOffer.partialMessage', {
                  duration,
                  time: formatWeekdayTime(shortening.finishAt),
                })}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button
          isCompact
          fills
          variant="plain"
          label={t('bakes.retardOffer.decline')}
          onPress={() => runAction(() => runAcceptFinishTime(services, bake))}
        />
        <Button
          isCompact
          fills
          label={t('bakes.retardOffer.accept')}
          onPress={() => runAction(() => runShortenRetard(services, bake))}
        />
      </Row>
    </Card>
  );
}
