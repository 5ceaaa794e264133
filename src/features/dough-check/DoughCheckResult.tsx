import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DoughCheckResponse, Verdict } from '@/domain/doughCheck/contract';
import type { DoughCheck } from '@/domain/doughCheck/doughCheck';
import { isUnderAsExpected } from '@/domain/doughCheck/doughCheckRules';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Card, type CardTone } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { ListCard } from '@/ui/ListRow';
import { MethodList } from '@/ui/MethodList';
import { PhotoViewer } from '@/ui/photo/PhotoViewer';
import { StoredPhoto } from '@/ui/photo/StoredPhoto';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { formatConfidence, listEvidence } from './doughCheckText';

const VERDICT_TONES: Record<Verdict, CardTone> = {
  under: 'highlight',
  perfect: 'secondary',
  over: 'primary',
};

const FINDING_NAMES = ['shape', 'surface', 'aeration'] as const;

interface DoughCheckResultProps {
  doughCheck: DoughCheck;
  result: DoughCheckResponse;
}

export function DoughCheckResult({ doughCheck, result }: DoughCheckResultProps): ReactNode {
  const localization = useLocalization();
  const { t, formatWeekdayTime } = localization;
  const [isViewingPhoto, setIsViewingPhoto] = useState(false);
  return (
    <>
      <Card tone={VERDICT_TONES[result.verdict]} aria-live="polite">
        <Row gap="lg" wraps>
          <Touchable label={t('doughCheck.photo')} onPress={() => setIsViewingPhoto(true)}>
            <StoredPhoto fileName={doughCheck.photoFileName} isCompact style={styles.photo} />
          </Touchable>
          <Column gap="xs" style={styles.verdict}>
            <Text variant="label">{formatWeekdayTime(doughCheck.createdAt)}</Text>
            <Text role="heading" variant="title">
              {t(`doughCheck.verdict.${result.verdict}`)}
            </Text>
            <Text isBold>{formatConfidence(localization, result.confidence)}</Text>
          </Column>
        </Row>
        {isUnderAsExpected(doughCheck) && <Text>{t('doughCheck.asExpected')}</Text>}
      </Card>
      <Section title={t('doughCheck.nextSteps')}>
        <MethodList method={result.nextSteps.join('\n')} />
      </Section>
      <Section title={t('doughCheck.findings.title')}>
        <ListCard>
          {FINDING_NAMES.map((name) => (
            <Column key={name} accessible gap="none" style={styles.finding}>
              <Text isBold>{t(`doughCheck.findings.${name}`)}</Text>
              <Text color="textMuted">{result.findings[name]}</Text>
            </Column>
          ))}
        </ListCard>
      </Section>
      <Section title={t('doughCheck.basis.title')}>
        <Row wraps>
          {listEvidence(localization, doughCheck.fields).map((label) => (
            <Badge key={label} tint="positive" label={label} />
          ))}
        </Row>
        <Text color="textMuted">{t('doughCheck.basis.note')}</Text>
      </Section>
      {isViewingPhoto && (
        <PhotoViewer
          photos={[{ fileName: doughCheck.photoFileName, caption: result.findings.aeration }]}
          initialIndex={0}
          onClose={() => setIsViewingPhoto(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 92, height: 92 },
  verdict: { flexGrow: 1, flexShrink: 1 },
  finding: { paddingVertical: spacing.md },
});
