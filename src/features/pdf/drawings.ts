import { BAKE_LOG_RANGES } from '@/domain/journal/bakeLog';
import type { Appearance } from '@/domain/recipes/recipe';
import { lightColors as colors } from '@/theme/colors';
import { getBreadRotation, listBreadPaths } from '@/ui/illustrations/breadPaths';
import { STAR_BOX, STAR_PATH } from '@/ui/illustrations/starShape';

import { html, type Html } from './html';

const PATH_ATTRIBUTES = [
  ['d', 'd'],
  ['fill', 'fill'],
  ['fillOpacity', 'fill-opacity'],
  ['stroke', 'stroke'],
  ['strokeWidth', 'stroke-width'],
] as const;

export function drawBread(appearance: Appearance): Html {
  const paths = listBreadPaths(appearance).map((path) => {
    const attributes = PATH_ATTRIBUTES.map(([property, attribute]) => {
      const value = path[property];
      const isSet = typeof value === 'string' || typeof value === 'number';
      return isSet && html` ${attribute}="${value}"`;
    });
    return html`<path ${attributes} />`;
  });
  return html`<svg viewBox="0 0 120 120">
    <g
      transform="rotate(${getBreadRotation(appearance)} 60 60)"
      fill="none"
      fill-rule="evenodd"
      stroke-linecap="round"
      stroke-linejoin="round"
    >
      ${paths}
    </g>
  </svg>`;
}

export function drawStars(rating: number): Html {
  const starCount = BAKE_LOG_RANGES.rating.max;
  const stars = Array.from({ length: starCount }, (_, index) => {
    const fill = index < rating ? colors.ink : 'none';
    return html`<path
      d="${STAR_PATH}"
      transform="translate(${index * STAR_BOX} 0)"
      fill="${fill}"
    />`;
  });
  return html`<svg
    viewBox="0 0 ${starCount * STAR_BOX} ${STAR_BOX}"
    stroke="${colors.ink}"
    stroke-width="1.6"
    stroke-linejoin="round"
  >
    ${stars}
  </svg>`;
}

/** A half circle that is filled to `score` out of 100. */
export function drawGauge(score: number, caption: string): Html {
  const arc = 'M15 95a80 80 0 0 1 160 0';
  return html`<svg class="gauge" viewBox="0 0 190 116" text-anchor="middle">
    <g fill="none" stroke-width="18" stroke-linecap="round">
      <path d="${arc}" stroke="${colors.ink}" stroke-opacity="0.18" />
      <path
        d="${arc}"
        stroke="${colors.secondary}"
        pathLength="100"
        stroke-dasharray="${score} 200"
      />
    </g>
    <text class="number" x="95" y="86" font-size="50" fill="${colors.ink}">${score}</text>
    <text x="95" y="106" font-size="12" font-weight="700" fill="${colors.ink}">${caption}</text>
  </svg>`;
}

/** The jar of the app icon, simplified for a small size. */
export const LOGO = html`<svg
  viewBox="0 0 120 120"
  stroke="${colors.ink}"
  stroke-width="6"
  stroke-linecap="round"
  stroke-linejoin="round"
>
  <path
    d="M34 22h52v6c0 4 8 6 8 16v56a12 12 0 0 1-12 12H38a12 12 0 0 1-12-12V44c0-10 8-12 8-16z"
    fill="${colors.surface}"
  />
  <path
    d="M26 52q34-14 68 0V100a12 12 0 0 1-12 12H38a12 12 0 0 1-12-12z"
    fill="${colors.highlight}"
  />
  <rect x="29" y="8" width="62" height="16" rx="5" fill="${colors.secondary}" />
  <path d="M47 72v3M73 72v3M51 87q9 9 18 0" fill="none" />
</svg>`;
