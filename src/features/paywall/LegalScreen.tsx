import type { ReactNode } from 'react';

import { ENTITLEMENT_CACHE_DAYS } from '@/domain/entitlement';
import { FREE_LIMITS } from '@/domain/tier';
import { useLocalization } from '@/i18n/localization';
import { getReleaseSettings } from '@/services/releaseSettings';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { SheetScreen } from '@/ui/screen/SheetScreen';
import { Text } from '@/ui/Text';

import { getStoreName } from './billingActions';

const SECTION_KEYS = {
  privacy: ['storage', 'doughCheck', 'purchases', 'sharing', 'deletion', 'contact'],
  terms: ['subscription', 'cancellation', 'lapse', 'estimates', 'ownership', 'contact'],
} as const;

/** A sheet, because it also opens above the paywall's sheet. */
export function LegalScreen({ page }: { page: keyof typeof SECTION_KEYS }): ReactNode {
  const { t } = useLocalization();
  const values = {
    ...FREE_LIMITS,
    days: ENTITLEMENT_CACHE_DAYS,
    store: getStoreName(),
    address: getReleaseSettings().supportEmail,
  };
  return (
    <SheetScreen title={t(`legal.${page}.title`)}>
      <ScrollBody>
        <Card tone={page === 'privacy' ? 'secondary' : 'highlight'}>
          <Text variant="heading">{t(`legal.${page}.summary`)}</Text>
        </Card>
        <Column gap="gutter">
          {SECTION_KEYS[page].map((key) => (
            <Column key={key} gap="xs">
              <Text role="heading" variant="heading">
                {t(`legal.sections.${key}.title`)}
              </Text>
              <Text selectable>{t(`legal.sections.${key}.text`, values)}</Text>
            </Column>
          ))}
        </Column>
      </ScrollBody>
    </SheetScreen>
  );
}
