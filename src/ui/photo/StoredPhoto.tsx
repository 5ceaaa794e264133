import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLocalization } from '@/i18n/localization';
import type { PhotoVariant } from '@/services/photoStorage';
import { useServices } from '@/services/ServicesProvider';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Text } from '../Text';

interface StoredPhotoProps {
  fileName: string;
  variant?: PhotoVariant;
  contentFit?: ImageContentFit;
  /** Read by screen readers. Omit it inside a control that has its own label. */
  label?: string;
  /** For a frame too small for the placeholder's text. */
  isCompact?: boolean;
  /** Sets the frame's size. */
  style: StyleProp<ViewStyle>;
}

/** A photo from `PhotoStorage`, or a placeholder when its file is missing or unreadable. */
export function StoredPhoto({
  fileName,
  variant = 'thumbnail',
  contentFit = 'cover',
  label,
  isCompact = false,
  style,
}: StoredPhotoProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const uri = useServices().photoStorage.getUri(fileName, variant);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (uri === null || uri === failedUri) {
    return (
      <View style={[styles.frame, style]}>
        <Icon icon={ImageOff} size={20} color="textMuted" />
        {!isCompact && (
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1}>
            {t('journal.photos.missing')}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.frame, contentFit === 'contain' && styles.transparent, style]}>
      <Image
        source={{ uri }}
        recyclingKey={uri}
        contentFit={contentFit}
        // The file is local already, so a disk cache would only keep a copy of a deleted photo.
        cachePolicy="memory"
        // A photo that is shown whole can be zoomed, which needs all of its pixels.
        allowDownscaling={contentFit !== 'contain'}
        accessible={label !== undefined}
        accessibilityLabel={label ?? ''}
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  transparent: { borderRadius: 0, backgroundColor: 'transparent' },
}));
