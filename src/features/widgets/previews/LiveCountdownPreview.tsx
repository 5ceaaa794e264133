import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import type { WidgetEntry } from '@/services/widgets';
import { INK } from '@/theme/colors';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { JarIcon } from '@/ui/illustrations/JarIcon';
import { Column, Row } from '@/ui/layout';

import {
  formatSystemTimer,
  PreviewProgress,
  PreviewSymbol,
  PreviewText,
  usePalette,
  Wallpaper,
} from './previewParts';

function LiveActivityPreview({ entry }: { entry: WidgetEntry }): ReactNode {
  const styles = useStyles();
  const { content } = entry;
  const { fill, text } = usePalette(content);
  const islandColor = content.palettes.dark.fill;
  const [nextRow] = content.rows;
  return (
    <>
      <Row justify="space-between" style={styles.island}>
        <PreviewSymbol symbol={content.symbol} tint={islandColor} />
        <PreviewText variant="numberSmall" tint={islandColor}>
          {formatSystemTimer(entry)}
        </PreviewText>
      </Row>
      <Column gap="xs" style={[styles.banner, { backgroundColor: fill }]}>
        <Row>
          <Column gap="none" fills>
            <PreviewText variant="label" tint={text}>
              {content.subject}
            </PreviewText>
            <PreviewText variant="button" tint={text}>
              {content.title}
            </PreviewText>
          </Column>
          <PreviewText variant="numberMedium" tint={text}>
            {formatSystemTimer(entry)}
          </PreviewText>
        </Row>
        <PreviewProgress entry={entry} />
        <Row>
          <Column fills>
            <PreviewText variant="caption" tint={text}>
              {nextRow && `${nextRow.label} · ${nextRow.time}`}
            </PreviewText>
          </Column>
          <PreviewText variant="caption" isBold tint={text}>
            {content.countdown?.caption}
          </PreviewText>
        </Row>
      </Column>
    </>
  );
}

function NotificationPreview({ entry }: { entry: WidgetEntry }): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();
  const { title, subject, summary } = entry.content;
  return (
    <Row gap="md" style={[styles.banner, styles.notification]}>
      <Column style={styles.appIcon}>
        <Icon icon={JarIcon} color="onFill" />
      </Column>
      <Column gap="none" fills>
        <PreviewText variant="caption" tint={colors.textMuted}>
          {`${t('common.appName')} · ${formatSystemTimer(entry)}`}
        </PreviewText>
        <PreviewText isBold numberOfLines={2} tint={colors.text}>
          {`${title} · ${subject}`}
        </PreviewText>
        <PreviewText tint={colors.textMuted}>{summary}</PreviewText>
      </Column>
    </Row>
  );
}

export function LiveCountdownPreview({ entry }: { entry: WidgetEntry }): ReactNode {
  const isIos = useServices().widgets.platform === 'ios';
  return (
    <Wallpaper color="secondaryTint" content={entry.content}>
      {isIos ? <LiveActivityPreview entry={entry} /> : <NotificationPreview entry={entry} />}
    </Wallpaper>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  island: {
    width: 190,
    height: 36,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: isDark ? colors.background : INK,
  },
  banner: { padding: spacing.md + 2, borderRadius: radius.inset + 2 },
  notification: { backgroundColor: colors.surface },
  appIcon: { padding: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.secondary },
}));
