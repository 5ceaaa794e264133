import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BakeLog } from '@/domain/journal/bakeLog';
import { BreadTile } from '@/ui/illustrations/BreadIllustration';
import { StoredPhoto } from '@/ui/photo/StoredPhoto';

// Fits the half-width column of a 320-point screen.
const ILLUSTRATION_SIZE = 112;

/** The entry's first photo, or its illustration when it has none. It fills its parent's width. */
export function BakeLogCover({ bakeLog }: { bakeLog: BakeLog }): ReactNode {
  const [photo] = bakeLog.photos;
  if (photo) return <StoredPhoto fileName={photo.fileName} style={styles.cover} />;
  return (
    <BreadTile appearance={bakeLog.appearance} size={ILLUSTRATION_SIZE} style={styles.cover} />
  );
}

const styles = StyleSheet.create({ cover: { width: '100%', aspectRatio: 1.15 } });
