import { SECOND_MS } from '@/domain/time';
import { useNow } from '@/services/useClock';
import { spacing } from '@/theme/tokens';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useReducer, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { DevCommand, DevMenuSection } from './devCommand';

interface DevMenuProps {
  sections: DevMenuSection[];
  /** Shown above the commands. */
  children: ReactNode;
}

export function DevMenu({ sections, children }: DevMenuProps): ReactNode {
  const now = useNow(SECOND_MS);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  async function runCommand(command: DevCommand): Promise<void> {
    await command.run();
    forceRender();
  }

  return (
    <ScrollView role="complementary" style={styles.menu} contentContainerStyle={styles.content}>
      <Text variant="title">Dev menu</Text>
      <Text color="textMuted">{new Date(now).toLocaleString()}</Text>
      {children}
      {sections.map(({ title, commands }) => (
        <Section key={title} title={title}>
          <Row wraps>
            {commands.map((command) => (
              <Chip
                key={command.label}
                label={command.label}
                isSelected={command.isSelected?.() ?? false}
                onPress={() => void runCommand(command)}
              />
            ))}
          </Row>
        </Section>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { maxWidth: 520, alignSelf: 'stretch' },
  content: { gap: spacing.sm, padding: spacing.gutter },
});
