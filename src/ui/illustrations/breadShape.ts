/**
 * - `crust`, `side` and `stem` are outlined fills; `shade` and `crumb` have no outline.
 * - `outline` is an ink line, and `dimple` is a line in the crust's shade.
 */
export type LayerPaint = 'crust' | 'side' | 'stem' | 'shade' | 'crumb' | 'outline' | 'dimple';

export type Point = readonly [x: number, y: number];

export type Ellipse = readonly [x: number, y: number, radiusX: number, radiusY: number];

/** Strings are SVG path data in the 120 × 120 drawing space. */
export interface BreadShape {
  /** Degrees clockwise about the centre. */
  rotation: number;
  /** Back to front. */
  layers: readonly (readonly [paint: LayerPaint, path: string])[];
  /** The upper surface, which shows the highlight or a dusting of flour. */
  top: string;
  /** Open cuts on a plain or floured bread. */
  scores?: string;
  /** Shallow cuts on a plain or floured bread. */
  decoration?: string;
  /** Open cuts that leave room for `anchors`. */
  toppedScores?: string;
  /** Shallow cuts that leave room for `anchors`. */
  toppedDecoration?: string;
  /** Dents in the upper surface, under any topping. */
  dimples?: string;
  /** Where large pieces of topping sit. */
  anchors: readonly Point[];
  /** Where seeds are scattered. */
  scatterAreas: readonly Ellipse[];
}
