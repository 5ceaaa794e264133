import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/layout';

interface RemovableFieldProps {
  /** The accessibility label of the remove button. */
  label: string;
  onRemove: () => void;
  children: ReactNode;
}

/** A labelled field with a remove button that is level with its input. */
export function RemovableField({ label, onRemove, children }: RemovableFieldProps): ReactNode {
  return (
    <Row align="flex-start">
      <Column fills>{children}</Column>
      <IconButton
        icon={Trash}
        variant="plain"
        label={label}
        onPress={onRemove}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 24, marginLeft: -spacing.xs, marginRight: -spacing.sm },
});
