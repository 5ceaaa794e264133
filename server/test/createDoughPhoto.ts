import sharp from 'sharp';

export interface DoughPhotoOptions {
  sizePx?: number;
  color?: string;
  isDomed?: boolean;
  smallBubbleCount?: number;
  largeBubbleCount?: number;
  marks?: 'none' | 'wrinkles' | 'tears';
  /** The ball's radius and horizontal offset, in thousandths of the photo's size. */
  radius?: number;
  offsetX?: number;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Spreads bubbles evenly on a sunflower spiral, with the large ones innermost. */
function drawBubbles(smallCount: number, largeCount: number): string {
  const count = smallCount + largeCount;
  return Array.from({ length: count }, (_, index) => {
    const distance = 270 * Math.sqrt((index + 0.5) / count);
    const x = distance * Math.cos(index * GOLDEN_ANGLE);
    const y = distance * Math.sin(index * GOLDEN_ANGLE);
    return `<circle cx="${x}" cy="${y}" r="${index < largeCount ? 44 : 12}" fill="url(#bubble)"/>`;
  }).join('');
}

function drawLines(count: number, width: number, opacity: number): string {
  return Array.from({ length: count }, (_, index) => {
    const y = -220 + (440 * index) / (count - 1);
    return `<path d="M-220 ${y} q110 -25 220 0 t220 0" fill="none" stroke="#201408"
      stroke-width="${width}" stroke-opacity="${opacity}"/>`;
  }).join('');
}

/** Draws a square JPEG of a ball of dough on a dark counter, seen from above. */
export async function createDoughPhoto({
  sizePx = 512,
  color = '#e6d7b8',
  isDomed = true,
  smallBubbleCount = 20,
  largeBubbleCount = 0,
  marks = 'none',
  radius = 370,
  offsetX = 0,
}: DoughPhotoOptions = {}): Promise<Buffer> {
  const lines = { none: '', wrinkles: drawLines(12, 9, 0.3), tears: drawLines(6, 20, 0.8) }[marks];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="-500 -500 1000 1000">
    <radialGradient id="dome">
      <stop offset="0.3" stop-opacity="0"/><stop offset="1" stop-opacity="${isDomed ? 0.3 : 0}"/>
    </radialGradient>
    <radialGradient id="bubble">
      <stop offset="0.4" stop-opacity="0.16"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
    <rect x="-500" y="-500" width="1000" height="1000" fill="#3b4350"/>
    <g transform="translate(${offsetX})">
      <circle r="${radius}" fill="${color}"/><circle r="${radius}" fill="url(#dome)"/>
      ${drawBubbles(smallBubbleCount, largeBubbleCount)}${lines}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
