import { createPhotoFileName } from '@/domain/photos';
import type { Services } from '@/services/services';

export interface SamplePhoto {
  subject: 'crumb' | 'loaf';
  caption: string;
  /** From 0 (tight) to 1 (open). It sets the holes of a crumb and the ear of a loaf. */
  openness: number;
  isDark?: boolean;
}

type Context = CanvasRenderingContext2D;
type Random = () => number;

const WIDTH = 1000;
const HEIGHT = 800;
const SLICE_PATH = 'M150 610C70 470 190 190 500 175S930 460 850 610C800 690 200 690 150 610Z';

/** A linear congruential generator, so that screenshots are repeatable. */
function createRandom(seed: number): Random {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function fillEllipse(
  context: Context,
  x: number,
  y: number,
  radii: [number, number],
  angle = 0,
): void {
  context.beginPath();
  context.ellipse(x, y, ...radii, angle, 0, 2 * Math.PI);
  context.fill();
}

function drawSpeckles(context: Context, random: Random, color: string, count: number): void {
  context.fillStyle = color;
  for (let index = 0; index < count; index += 1) {
    const size = 1 + random() * 3;
    fillEllipse(context, random() * WIDTH, random() * HEIGHT, [size * 1.4, size], random() * 3);
  }
}

function drawTable(context: Context, random: Random, color: string): void {
  context.fillStyle = color;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  for (let index = 0; index < 260; index += 1) {
    context.fillStyle = index % 2 === 0 ? '#00000012' : '#ffffff0c';
    context.fillRect(0, random() * HEIGHT, WIDTH, 1 + random() * 5);
  }
  drawSpeckles(context, random, '#fff6e455', 160);
}

/** Fills `shape` with a shadow and clips later drawing to it. */
function drawBody(context: Context, shape: Path2D, fill: string | CanvasGradient): void {
  context.save();
  Object.assign(context, {
    shadowColor: '#000a',
    shadowBlur: 50,
    shadowOffsetY: 22,
    fillStyle: fill,
  });
  context.fill(shape);
  context.restore();
  context.clip(shape);
}

function drawCrumb(context: Context, random: Random, { openness, isDark }: SamplePhoto): void {
  const slice = new Path2D(SLICE_PATH);
  drawBody(context, slice, isDark ? '#96704a' : '#efdcb4');
  drawSpeckles(context, random, '#7a552a44', 2600);
  for (let index = 0; index < 520; index += 1) {
    const size = 3 + random() ** 7 * (9 + openness * 44);
    const [x, y] = [120 + random() * 760, 180 + random() * 480];
    const shade = context.createLinearGradient(x, y - size, x, y + size * 1.3);
    shade.addColorStop(0, isDark ? '#3d2712' : '#94703c');
    shade.addColorStop(1, isDark ? '#85603b' : '#e2c897');
    context.fillStyle = shade;
    fillEllipse(context, x, y, [size * (0.55 + random() * 0.3), size], (x - WIDTH / 2) / 500);
  }
  for (const [lineWidth, strokeStyle] of [
    [52, '#c98c4655'],
    [32, '#a8601f'],
    [16, '#66330f'],
  ] as const) {
    Object.assign(context, { lineWidth, strokeStyle });
    context.stroke(slice);
  }
}

function drawLoaf(context: Context, random: Random, { openness, isDark }: SamplePhoto): void {
  const crust = context.createRadialGradient(440, 320, 40, 500, 400, 360);
  crust.addColorStop(0, isDark ? '#8a5528' : '#dc9a48');
  crust.addColorStop(1, isDark ? '#3c200d' : '#7d3d12');
  const loaf = new Path2D();
  loaf.ellipse(500, 395, 370, 290, -0.3, 0, 2 * Math.PI);
  drawBody(context, loaf, crust);
  context.strokeStyle = '#fff6e430';
  context.lineWidth = 18;
  for (let radius = 50; radius < 380; radius += 42) {
    context.beginPath();
    context.ellipse(500, 395, radius, radius * 0.78, -0.3, 0, 2 * Math.PI);
    context.stroke();
  }
  const ear = `M215 490Q430 ${250 - openness * 90} 785 295`;
  context.fillStyle = '#eec583';
  context.fill(new Path2D(`${ear}Q540 ${400 + openness * 70} 215 490Z`));
  Object.assign(context, { strokeStyle: '#4c240b', lineWidth: 14, lineCap: 'round' });
  context.stroke(new Path2D(ear));
  drawSpeckles(context, random, '#fff6e450', 1800);
  drawSpeckles(context, random, '#4c240b30', 1200);
}

const TABLE_COLORS = ['#4b5a5c', '#8a6844', '#3f3a38', '#9aa08f'];

/** Draws and stores the photo. Returns its file name, or null on a phone, which has no canvas. */
export async function addSamplePhoto(
  { createId, photoStorage }: Services,
  photo: SamplePhoto,
): Promise<string | null> {
  if (typeof document === 'undefined') return null;
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (!context) return null;
  const seed = Math.round(photo.openness * 100) + photo.caption.length + 1;
  const random = createRandom(seed * 7919);
  drawTable(context, random, TABLE_COLORS[seed % TABLE_COLORS.length] ?? 'grey');
  (photo.subject === 'crumb' ? drawCrumb : drawLoaf)(context, random, photo);
  const fileName = createPhotoFileName(createId());
  await photoStorage.importPhoto(canvas.toDataURL('image/jpeg'), fileName);
  return fileName;
}
