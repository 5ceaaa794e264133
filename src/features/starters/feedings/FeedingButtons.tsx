import type { ReactNode } from 'react';

import type { Starter } from '@/domain/starters/starter';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Button, type ButtonProps } from '@/ui/Button';
import { runAction } from '@/ui/overlay/toast';

import { recordPeak, repeatLastFeeding } from './feedingActions';

interface FeedButtonProps extends Partial<
  Pick<ButtonProps, 'label' | 'variant' | 'isCompact' | 'fills'>
> {
  starter: Starter;
}

export function FeedButton({ starter, label, ...props }: FeedButtonProps): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  return (
    <Button
      label={label ?? t('starters.feeding.feed')}
      accessibilityLabel={label ?? t('starters.feeding.feedNamed', { name: starter.name })}
      onPress={() => runAction(() => repeatLastFeeding(services, starter))}
      {...props}
    />
  );
}

type RecordPeakButtonProps = Pick<ButtonProps, 'variant'> & { feedingId: string };

export function RecordPeakButton({ feedingId, variant }: RecordPeakButtonProps): ReactNode {
  const services = useServices();
  return (
    <Button
      variant={variant}
      label={useLocalization().t('starters.peak.action')}
      onPress={() => runAction(() => recordPeak(services, feedingId))}
      fills
    />
  );
}
