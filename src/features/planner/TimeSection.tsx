import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isStartAtAllowed, MAX_BACKDATE_MS } from '@/domain/bakes/createBake';
import { clamp } from '@/domain/math';
import { LATE_TOLERANCE_MS, type ScheduleAnchor } from '@/domain/planner/planRequest';
import type { Plan } from '@/domain/planner/resolvePlan';
import { DAY_MS } from '@/domain/time';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius } from '@/theme/tokens';
import { Banner } from '@/ui/Banner';
import { TouchableCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { pickDateTime } from '@/ui/overlay/pickDateTime';
import { runAction } from '@/ui/overlay/toast';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

import type { PlanSectionProps } from './planSection';
import { START_NOW_VALUES } from './startBake';

const MAX_LEAD_TIME_MS = 365 * DAY_MS;

/** The time that keeps the plan where it is when the anchor changes to `scheduleAnchor`. */
function getAnchorAt({ range, request }: Plan, scheduleAnchor: ScheduleAnchor): number | null {
  const isStartAhead = range.startAt > request.now;
  if (scheduleAnchor === 'start') return isStartAhead ? range.startAt : null;
  if (isStartAhead) return range.endAt;
  const earliestFinishAt = request.now + range.endAt - range.startAt;
  return roundToNearestMinutes(earliestFinishAt, {
    nearestTo: 30,
    roundingMethod: 'ceil',
  }).getTime();
}

function TimeCard({ plan, values, updateValues }: PlanSectionProps): ReactNode {
  const { t, formatDate, formatWeekdayTime } = useLocalization();
  const { dateTimePicker } = useServices();
  const styles = useStyles();
  const { scheduleAnchor, anchorAt, now } = plan.request;
  const title = t(`planner.time.${scheduleAnchor}Label`);
  const time = values.anchorAt === null ? t('planner.time.now') : formatWeekdayTime(anchorAt);
  const otherTime =
    scheduleAnchor === 'start'
      ? t('planner.time.finishesAt', { time: formatWeekdayTime(plan.range.endAt) })
      : t('planner.time.startsAt', { time: formatWeekdayTime(plan.range.startAt) });

  async function chooseTime(): Promise<void> {
    const min = scheduleAnchor === 'start' ? now - MAX_BACKDATE_MS : now;
    const max = now + MAX_LEAD_TIME_MS;
    const value = clamp(anchorAt, { min, max });
    const pickedAt = await pickDateTime(dateTimePicker, {
      title,
      mode: 'datetime',
      value,
      min,
      max,
    });
    // A time before `min` is kept, so that the screen can say why it does not work.
    if (pickedAt !== null) updateValues({ anchorAt: clamp(pickedAt, { min: 0, max }) });
  }

  return (
    <TouchableCard
      tone="secondary"
      label={`${title}, ${time}, ${otherTime}`}
      accessibilityHint={t('planner.time.change')}
      onPress={() => runAction(chooseTime)}
      style={styles.card}
    >
      <Column gap="none" fills>
        <Text variant="label" maxFontSizeMultiplier={1.2}>
          {values.anchorAt === null ? title : `${title} · ${formatDate(anchorAt, 'dayMonth')}`}
        </Text>
        <Text variant={values.anchorAt === null ? 'title' : 'numberMedium'}>{time}</Text>
        <Text isBold maxFontSizeMultiplier={1.4}>
          {otherTime}
        </Text>
      </Column>
      <View style={styles.icon}>
        <Icon icon={CalendarClock} color="onHighlight" />
      </View>
    </TouchableCard>
  );
}

export function TimeSection(props: PlanSectionProps): ReactNode {
  const { plan, updateValues } = props;
  const { t } = useLocalization();
  const { scheduleAnchor, anchorAt, now } = plan.request;
  const isBackdated = scheduleAnchor === 'start' && anchorAt < now - LATE_TOLERANCE_MS;
  const isAllowed = isStartAtAllowed(anchorAt, now);

  function changeAnchor(newAnchor: ScheduleAnchor): void {
    if (newAnchor === scheduleAnchor) return;
    updateValues({ scheduleAnchor: newAnchor, anchorAt: getAnchorAt(plan, newAnchor) });
  }

  return (
    <>
      <SegmentedControl
        label={t('planner.time.anchor')}
        options={[
          { value: 'start', label: t('planner.time.start') },
          { value: 'finish', label: t('planner.time.finish') },
        ]}
        value={scheduleAnchor}
        onChange={changeAnchor}
      />
      <TimeCard {...props} />
      {isBackdated && (
        <Banner
          tint={isAllowed ? 'notice' : 'warning'}
          message={t(isAllowed ? 'planner.time.backdated' : 'planner.time.tooOld')}
          action={{
            label: t('planner.time.startNow'),
            onPress: () => updateValues(START_NOW_VALUES),
          }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14, gap: 4 },
  icon: {
    padding: 10,
    borderRadius: radius.button,
    borderWidth: borderWidth.outline,
    borderColor: colors.outline,
    backgroundColor: colors.highlight,
  },
}));
