import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { RESERVED_STARTER_G } from '@/domain/planner/feedingPlan';
import { useLocalization } from '@/i18n/localization';
import { Banner } from '@/ui/Banner';
import { ListCard, SwitchRow } from '@/ui/ListRow';

import type { PlanSectionProps } from './planSection';

type FeedingOfferProps = PlanSectionProps & { starterName: string };

function FeedingResult({ plan, updateValues, starterName: name }: FeedingOfferProps): ReactNode {
  const { t, formatQuantity, formatWeekdayTime } = useLocalization();
  const { feedingPlan, range } = plan;
  if (!feedingPlan) return null;

  if (feedingPlan.status === 'tooLate') {
    const anchorAt = range.startAt + feedingPlan.requiredDelayMs;
    return (
      <Banner
        title={t('planner.feeding.tooLateTitle')}
        message={t('planner.feeding.tooLate', { name, time: formatWeekdayTime(anchorAt) })}
        action={{
          label: t('planner.feeding.delay'),
          onPress: () => updateValues({ scheduleAnchor: 'start', anchorAt }),
        }}
      />
    );
  }

  const { feeding, movedBefore } = feedingPlan;
  const weights = t('planner.feeding.weights', {
    seed: formatQuantity('weight', feeding.seedG),
    flour: formatQuantity('weight', feeding.flourG),
    water: formatQuantity('weight', feeding.waterG),
    reserve: formatQuantity('weight', RESERVED_STARTER_G),
  });
  return (
    <Banner
      tint="positive"
      icon={BellRing}
      title={t('planner.feeding.planned', { name, time: formatWeekdayTime(feeding.feedAt) })}
      message={
        movedBefore ? `${t(`planner.feeding.movedBefore.${movedBefore}`)}\n${weights}` : weights
      }
    />
  );
}

export function FeedingOffer(props: FeedingOfferProps): ReactNode {
  const { values, updateValues, starterName } = props;
  const { t } = useLocalization();
  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('planner.feeding.title')}
          subtitle={t('planner.feeding.hint', { name: starterName })}
          isOn={values.isFeedingRequested}
          onChange={(isFeedingRequested) => updateValues({ isFeedingRequested })}
        />
      </ListCard>
      <FeedingResult {...props} />
    </>
  );
}
