import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { BAKE_LOG_RANGES, MAX_PHOTO_COUNT } from '@/domain/journal/bakeLog';
import type { BakeLogFormValues } from '@/domain/journal/bakeLogForm';
import { useLocalization } from '@/i18n/localization';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';
import { TextField } from '@/ui/form/TextField';
import { Icon, type Glyph } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/layout';
import { showMenu } from '@/ui/overlay/prompts';
import { PhotoViewer } from '@/ui/photo/PhotoViewer';
import { StoredPhoto } from '@/ui/photo/StoredPhoto';
import { Spinner } from '@/ui/Progress';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import type { PhotoEditor } from './usePhotoEditor';

interface AddPhotoTileProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
}

function AddPhotoTile({ icon, label, onPress }: AddPhotoTileProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={useStyles().addTile}>
      <Icon icon={icon} size={26} color="primaryText" />
      <Text isBold align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

interface PhotoFieldsProps {
  form: UseFormReturn<BakeLogFormValues>;
  editor: PhotoEditor;
}

export function PhotoFields({ form, editor }: PhotoFieldsProps): ReactNode {
  const { t } = useLocalization();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { photos, isAdding, addPhotos, removePhoto, makeCover } = editor;

  function viewPhoto(index: number): void {
    Keyboard.dismiss();
    setViewedIndex(index);
  }

  function showPhotoMenu(index: number): void {
    const coverItem = {
      title: t('journal.photos.makeCover'),
      icon: Star,
      onSelect: () => makeCover(index),
    };
    const removeItem = {
      title: t('journal.photos.remove'),
      icon: Trash,
      isDestructive: true,
      onSelect: () => removePhoto(index),
    };
    showMenu(
      t('journal.photos.position', { number: index + 1, total: photos.length }),
      index === 0 ? [removeItem] : [coverItem, removeItem],
    );
  }

  return (
    <Section title={t('journal.photos.count', { count: photos.length, limit: MAX_PHOTO_COUNT })}>
      {photos.map(({ fileName }, index) => (
        <Row key={fileName} align="flex-start">
          <Touchable
            label={t('journal.photos.open', { number: index + 1 })}
            onPress={() => viewPhoto(index)}
          >
            <StoredPhoto fileName={fileName} isCompact style={staticStyles.preview} />
          </Touchable>
          <Column fills>
            <TextField
              control={form.control}
              name={`photos.${index}.caption`}
              label={t('journal.photos.caption', { number: index + 1 })}
              placeholder={t('journal.photos.captionPlaceholder')}
              lengthRange={BAKE_LOG_RANGES.captionLength}
            />
          </Column>
          <IconButton
            icon={Ellipsis}
            variant="plain"
            label={t('journal.photos.options', { number: index + 1 })}
            onPress={() => showPhotoMenu(index)}
            style={staticStyles.menuButton}
          />
        </Row>
      ))}
      {isAdding && <Spinner label={t('journal.photos.adding')} />}
      {!isAdding && photos.length < MAX_PHOTO_COUNT && (
        <Row gap="md" align="stretch">
          <AddPhotoTile
            icon={Camera}
            label={t('journal.photos.take')}
            onPress={() => addPhotos('camera')}
          />
          <AddPhotoTile
            icon={Images}
            label={t('journal.photos.choose')}
            onPress={() => addPhotos('library')}
          />
        </Row>
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={form.getValues('photos')}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Section>
  );
}

const staticStyles = StyleSheet.create({
  preview: { width: 72, height: 72, marginRight: spacing.xs },
  menuButton: { marginTop: 24, marginRight: -spacing.sm, marginLeft: -spacing.xs },
});

const useStyles = createThemedStyles(({ colors }) => ({
  addTile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.inset,
    borderWidth: borderWidth.field,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
