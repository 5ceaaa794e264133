import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { JarTile } from './StarterCard';

const GUIDE_PHASES = ['rising', 'atPeak', 'feedingOverdue'] as const;

/** Explains the jar's phases to a baker who has logged no feeding yet. */
export function PhaseGuide(): ReactNode {
  const { t } = useLocalization();
  return (
    <Section title={t('starters.guide.title')}>
      <Card>
        <Row align="flex-start">
          {GUIDE_PHASES.map((phase) => (
            <Column key={phase} accessible gap="xs" align="center" fills>
              <JarTile phase={phase} />
              <Column gap="none">
                <Text isBold align="center" maxFontSizeMultiplier={1.4}>
                  {t(`starters.phase.${phase}`)}
                </Text>
                <Text variant="caption" color="textMuted" align="center">
                  {t(`starters.guide.${phase}`)}
                </Text>
              </Column>
            </Column>
          ))}
        </Row>
      </Card>
    </Section>
  );
}
