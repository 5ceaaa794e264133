import { getLocalization } from '@/i18n/localization';

import { Button, type ButtonVariant } from '../Button';
import type { Glyph } from '../Icon';
import { ListCard, ListRow } from '../ListRow';
import { Text } from '../Text';
import { showDialog } from './dialog';
import { runAction } from './toast';

interface Question<Value> {
  title: string;
  message: string;
  answers: { value: Value; label: string; variant?: ButtonVariant }[];
}

/** Resolves with the chosen answer's value, or null when the baker dismisses the question. */
export function askQuestion<Value>({
  title,
  message,
  answers,
}: Question<Value>): Promise<Value | null> {
  return showDialog<Value>(title, (close) => (
    <>
      <Text variant="bodyLarge" color="textMuted">
        {message}
      </Text>
      {answers.map(({ value, label, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
      ))}
    </>
  ));
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function confirmAction({
  confirmLabel,
  cancelLabel = getLocalization().t('common.cancel'),
  isDestructive = false,
  ...text
}: Confirmation): Promise<boolean> {
  const answer = await askQuestion({
    ...text,
    answers: [
      { value: true, label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
      { value: false, label: cancelLabel },
    ],
  });
  return answer === true;
}

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: Glyph;
  isDestructive?: boolean;
  /** Runs through `runAction` after the menu closes. */
  onSelect: () => unknown;
}

export function showMenu(title: string, items: MenuItem[]): void {
  runAction(async () => {
    const selectedItem = await showDialog<MenuItem>(title, (close) => (
      <ListCard>
        {items.map((item, index) => (
          <ListRow key={index} {...item} accessory={null} onPress={() => close(item)} />
        ))}
      </ListCard>
    ));
    await selectedItem?.onSelect();
  });
}
