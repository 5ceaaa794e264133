// Renders the app icons and the splash image from assets/jar.svg.
import sharp from 'sharp';

const ICON_SIZE = 1024;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };
// `lightColors.highlight`, which app.config.ts uses behind the adaptive icon.
const ICON_BACKGROUND = '#FFC650';

/** `scale` is the share of the canvas that the drawing covers. */
async function renderJar(canvasSize, scale) {
  const jarSize = 2 * Math.round((canvasSize * scale) / 2);
  const margin = (canvasSize - jarSize) / 2;
  const pixels = await sharp('assets/jar.svg', { density: 720 })
    .resize(jarSize)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: TRANSPARENT })
    .toBuffer();
  return sharp(pixels);
}

/** Android tints these icons and reads only their alpha channel, which holds the dark lines. */
async function renderLineMask(canvasSize, scale) {
  const jar = await renderJar(canvasSize, scale);
  const lines = await jar.flatten({ background: 'white' }).threshold(70).toBuffer();
  const alpha = await sharp(lines).negate().extractChannel(0).toBuffer();
  const canvas = { width: canvasSize, height: canvasSize, channels: 3, background: 'white' };
  return sharp({ create: canvas }).joinChannel(alpha);
}

const images = {
  icon: (await renderJar(ICON_SIZE, 0.84)).flatten({ background: ICON_BACKGROUND }),
  'adaptive-icon': await renderJar(ICON_SIZE, 0.56),
  'monochrome-icon': await renderLineMask(ICON_SIZE, 0.56),
  'splash-icon': await renderJar(ICON_SIZE, 0.8),
  'notification-icon': await renderLineMask(96, 1),
};

for (const [name, image] of Object.entries(images)) await image.png().toFile(`assets/${name}.png`);
