import type { PageFormat } from '@/services/printer';
import { lightColors as colors } from '@/theme/colors';

// The print web view cannot load the app's fonts. It picks the Chinese font from `lang`.
const BODY_FONTS = '-apple-system, Roboto, sans-serif';

/** The app's light theme on white paper. Widths are fluid, as each platform scales differently. */
export function createStylesheet({ width, height, margin }: PageFormat): string {
  return `
@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { color: ${colors.text}; font: 12.5px/1.45 ${BODY_FONTS}; overflow-wrap: anywhere; }
h1, h2, .number { font-family: ui-rounded, ${BODY_FONTS}; font-weight: 800; }
h1 { font-size: 32px; line-height: 1.15; }
h2 { margin-bottom: 8px; font-size: 16px; break-after: avoid; }
h1:lang(en), h2:lang(en) { letter-spacing: -0.02em; }
b { font-weight: 700; }
svg, img { display: block; }
main > * { margin-top: 14px; }
.label { font-size: 10px; font-weight: 800; }
.label:lang(en) { letter-spacing: 0.12em; text-transform: uppercase; }
.label:lang(zh) { font-size: 12px; }
.muted { color: ${colors.textMuted}; }
.prose { white-space: pre-line; }
.row { display: flex; align-items: center; gap: 8px; }
.fill { flex: 1; min-width: 0; }
.brand svg { width: 28px; }
.brand .number { font-size: 17px; }
.card, .featured { border: 2px solid ${colors.outline}; border-radius: 20px; }
.card { padding: 14px 16px; background: ${colors.surface}; break-inside: avoid; }
.featured {
  display: flex; align-items: center; gap: 20px; margin: 12px 5px 19px 0; padding: 18px 18px 18px 22px;
  background: ${colors.highlight}; box-shadow: 5px 5px 0 ${colors.outline};
}
.featured h1 { margin: 4px 0; }
.cover { width: 210px; height: 160px; border: 2px solid ${colors.outline}; border-radius: 14px; object-fit: cover; }
.cover svg { height: 100%; margin: auto; }
.ratings { gap: 20px; margin-top: 12px; }
.ratings svg { width: 100px; margin-top: 2px; }
.gauge { width: 190px; }
.tiles, .columns { display: flex; gap: 10px; break-inside: avoid; }
.columns { gap: 12px; }
.columns > :last-child { flex-grow: 1.25; }
.unbroken { break-inside: avoid; }
.tile { flex: 1; padding: 9px 13px; border-radius: 14px; background: ${colors.inset}; }
.tile .number { font-size: 18px; white-space: nowrap; }
.tile .muted { font-size: 11px; }
.notice { padding: 11px 16px; border-radius: 14px; background: ${colors.primaryTint}; break-inside: avoid; }
.notice b { color: ${colors.primaryText}; }
.photos { margin-right: -2%; break-before: avoid; }
figure { display: inline-block; width: 31.33%; margin: 0 2% 8px 0; vertical-align: top; break-inside: avoid; }
figure img { width: 100%; height: 160px; border: 2px solid ${colors.outline}; border-radius: 14px; object-fit: cover; }
figcaption { padding: 4px 4px 0; font-size: 11px; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
tr { break-inside: avoid; }
th, td { padding: 5px 0 5px 10px; text-align: left; vertical-align: baseline; }
th:first-child, td:first-child { padding-left: 0; }
tr + tr td { border-top: 1px solid ${colors.divider}; }
.end { text-align: right; white-space: nowrap; }
.nowrap { white-space: nowrap; }
.dot { display: inline-block; width: 9px; height: 9px; margin-right: 7px; border-radius: 50%; background: ${colors.secondary}; }
.pending .dot, .skipped .dot { border: 1.5px solid ${colors.border}; background: none; }
.finish .dot { background: ${colors.primary}; }
.skipped { color: ${colors.textMuted}; }
.detail { padding-left: 16px; font-size: 11px; word-break: keep-all; }
.method li { display: flex; gap: 10px; margin-top: 6px; break-inside: avoid; }
.method .number {
  flex: none; width: 20px; height: 20px; border-radius: 50%; background: ${colors.highlight};
  font-size: 11px; line-height: 20px; text-align: center;
}
.chart text { fill: ${colors.textMuted}; font-size: 10px; }
.chart + .chart, .chart + p { margin-top: 6px; }
.feedings { font-size: 11.5px; }
.feedings th { border-bottom: 2px solid ${colors.outline}; color: ${colors.textMuted}; font-size: 10.5px; white-space: nowrap; }
.feedings td:last-child { width: 28%; }
`;
}
