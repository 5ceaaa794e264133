import { decodePhoto } from './decodePhoto';
import { getRayPoint } from './doughRegion';
import { calculateDistance } from './labImage';
import { buildScaleSpace } from './scaleSpace';
import { segmentDough } from './segmentDough';
import { createDoughPhoto } from '../../test/createDoughPhoto';

describe('segmentDough', () => {
  it.each([
    ['fills the guide', { radius: 400 }, 192, 154],
    ['is small', { radius: 200 }, 192, 77],
    ['is off centre', { radius: 250, offsetX: 150 }, 250, 96],
    ['is torn', { radius: 400, marks: 'tears' }, 192, 154],
  ])('outlines dough that %s', async (_title, photoOptions, centerX, expectedRadiusPx) => {
    const photo = await createDoughPhoto({ smallBubbleCount: 0, ...photoOptions });

    const { center, radiiPx } = segmentDough(buildScaleSpace(await decodePhoto(photo)));

    const errorsPx = radiiPx.map((radiusPx, rayIndex) => {
      const point = getRayPoint(center, rayIndex, radiusPx);
      return Math.abs(calculateDistance(point, { x: centerX, y: 192 }) - expectedRadiusPx);
    });
    expect(Math.max(...errorsPx)).toBeLessThan(8);
  });
});
