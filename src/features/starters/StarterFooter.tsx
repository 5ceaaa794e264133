import type { ReactNode } from 'react';

import { canRecordPeak } from '@/domain/starters/feedingRules';
import type { StarterStatus } from '@/domain/starters/starterStatus';
import { requestPro } from '@/features/paywall/requestPro';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/ui/Button';
import { runAction } from '@/ui/overlay/toast';

import { FeedButton, RecordPeakButton } from './feedings/FeedingButtons';
import type { StarterEntry } from './starterAccess';
import { restoreStarter } from './starterActions';
import { openFeedingForm } from './starterNavigation';

interface StarterFooterProps extends StarterEntry {
  status: StarterStatus | null;
  now: number;
}

export function StarterFooter({ starter, access, status, now }: StarterFooterProps): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  switch (access) {
    case 'archived':
      return (
        <Button
          variant="primary"
          label={t('starters.manage.restore')}
          onPress={() => runAction(() => restoreStarter(services, starter))}
          fills
        />
      );
    case 'readOnly':
      return (
        <Button
          variant="premium"
          label={t('starters.manage.unlock')}
          onPress={() => runAction(() => requestPro('starters'))}
          fills
        />
      );
    case 'writable':
      return (
        <>
          {status &&
            (canRecordPeak(status.lastFeeding, now) ? (
              <RecordPeakButton feedingId={status.lastFeeding.id} />
            ) : (
              <FeedButton starter={starter} label={t('starters.feeding.repeat')} fills />
            ))}
          <Button
            variant="primary"
            label={t('starters.feeding.log')}
            onPress={() => openFeedingForm({ starterId: starter.id })}
            fills
          />
        </>
      );
  }
}
