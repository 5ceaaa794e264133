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
  now: number;
}

export function DoughCheckResult({ doughCheck, result, now }: DoughCheckResultProps): ReactNode {
  const localization = useLocalization();
  const { t, formatDayTime } = localization;
  const [isViewingPhoto, setIsViewingPhoto] = useState(false);
  return (
    <>
      <Card tone={VERDICT_TONES[result.verdict]} aria-live="polite">
        <Touchable label={t('doughCheck.photo')} onPress={() => setIsViewingPhoto(true)}>
          <StoredPhoto fileName={doughCheck.photoFileName} variant="full" style={styles.photo} />
        </Touchable>
        <Column gap="none">
          <Text variant="label">{formatDayTime(doughCheck.createdAt, now)}</Text>
          <Row justify="space-between" align="baseline" wraps style={styles.verdict}>
            <Text role="heading" variant="title">
              {t(`doughCheck.verdict.${result.verdict}`)}
            </Text>
            <Text isBold>{formatConfidence(localization, result.confidence)}</Text>
          </Row>
        </Column>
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
  photo: { width: '100%', aspectRatio: 2.2 },
  verdict: { rowGap: 0 },
  finding: { paddingVertical: spacing.md },
});
