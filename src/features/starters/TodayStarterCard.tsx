import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { TouchableCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { useStarterEntries } from './starterAccess';
import { JarTile, StarterCard } from './StarterCard';
import { openStarterForm } from './starterNavigation';

function StarterInvitation(): ReactNode {
  const { t } = useLocalization();
  return (
    <TouchableCard
      label={t('starters.list.invitationTitle')}
      onPress={() => openStarterForm()}
      style={{ padding: spacing.md }}
    >
      <Row gap="md">
        <JarTile phase="unfed" />
        <Column gap="none" fills>
          <Text variant="heading">{t('starters.list.invitationTitle')}</Text>
          <Text color="textMuted">{t('starters.list.invitationMessage')}</Text>
        </Column>
        <Icon icon={Plus} size={24} />
      </Row>
    </TouchableCard>
  );
}

/** One card for each starter that can be fed, or an invitation when there is none. */
export const TodayStarterCard = memo(function TodayStarterCard(): ReactNode {
  const entries = useStarterEntries().filter(({ access }) => access === 'writable');
  if (entries.length === 0) return <StarterInvitation />;
  return entries.map((entry) => <StarterCard key={entry.starter.id} {...entry} />);
});
