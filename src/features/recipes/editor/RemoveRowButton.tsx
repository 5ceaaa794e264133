import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { spacing } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';

/** Sits beside a labelled field, level with its input. */
export function RemoveRowButton(props: { label: string; onPress: () => void }): ReactNode {
  return (
    <IconButton
      icon={Trash}
      variant="plain"
      style={{ marginTop: 24, marginLeft: -spacing.xs, marginRight: -spacing.sm }}
      {...props}
    />
  );
}
