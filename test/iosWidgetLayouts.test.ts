import { describeLock } from '@/features/widgets/widgetContent';
import { getLocalization } from '@/i18n/localization';

import { buildBake, getSaturdayAt } from './fixtures/bakes';
import { buildPublication } from './fixtures/widgets';

// The layouts run in the runtime that expo-widgets bundles into the extension, with the module
// substitutions of its Metro configuration. The runtime installs itself as globals.
jest.mock('expo', () => jest.requireActual('../node_modules/expo-widgets/bundle/expo-stub'));
jest.mock('expo-modules-core', () =>
  jest.requireActual('../node_modules/expo-widgets/bundle/expo-modules-core-stub'),
);
jest.mock('react', () => jest.requireActual('../node_modules/expo-widgets/bundle/react-stub'));
jest.mock('react/jsx-runtime', () =>
  jest.requireActual('../node_modules/expo-widgets/bundle/jsx-runtime-stub'),
);
jest.mock('react-native', () =>
  jest.requireActual('../node_modules/expo-widgets/bundle/react-native-stub'),
);
jest.mock('react-native/Libraries/Components/TextInput/TextInputState', () => ({}));
jest.requireActual('../node_modules/expo-widgets/bundle/index');

const loadLayout = (name: string) => jest.requireActual(`@/services/device/widgets/${name}`)[name];
const HomeWidgetLayout = loadLayout('HomeWidgetLayout');
const LockScreenWidgetLayout = loadLayout('LockScreenWidgetLayout');
const LiveActivityLayout = loadLayout('LiveActivityLayout');

/** The views of these layouts that the extension draws. Any other is blank in a release build. */
const SUPPORTED_VIEWS = [
  'AccessoryWidgetBackgroundView',
  'HStackView',
  'ImageView',
  'LabelView',
  'ProgressView',
  'SpacerView',
  'TextView',
  'VStackView',
  'ZStackView',
];

const IOS_17 = { colorScheme: 'light', widgetContentMargins: {} };
const BAKE_URL = 'ovenward:///bakes/bake-1';

const [waiting, due] = buildPublication().timeline.map(({ content }) => content);
const invitation = buildPublication({ bakes: [] }).timeline[0].content;
const locked = describeLock(getLocalization());

/** Babel has compiled `layout` to source text. Evaluated globally, it sees nothing of its module. */
function evaluateLayout(layout: string, props, environment) {
  globalThis.__expoWidgetLayout = new Function(`return ${layout}`)();
  return globalThis.__expoWidgetRender(props, environment);
}

function listNodes(node) {
  if (!node?.type) return [];
  return [node, ...[node.props.children].flat().flatMap(listNodes)];
}

function listTexts(node) {
  return listNodes(node).flatMap(({ props }) => props.text || props.title || []);
}

function findModifier(node, type: string) {
  return node.props.modifiers.find(({ $type }) => $type === type);
}

function listUnsupportedViews(node) {
  return listNodes(node).filter(({ type }) => !SUPPORTED_VIEWS.includes(type));
}

describe.each([
  ['systemSmall', HomeWidgetLayout],
  ['systemMedium', HomeWidgetLayout],
  ['accessoryCircular', LockScreenWidgetLayout],
  ['accessoryRectangular', LockScreenWidgetLayout],
  ['accessoryInline', LockScreenWidgetLayout],
])('the %s widget', (widgetFamily, layout) => {
  const renderLayout = (props) => evaluateLayout(layout, props, { ...IOS_17, widgetFamily });

  it.each([
    ['empty props', {}],
    ['a countdown', { content: waiting }],
    ['a due task', { content: due }],
    ['the invitation', { content: invitation }],
    ['the lock', { content: locked }],
  ])('draws %s with supported views on a container background', (_name, props) => {
    const root = renderLayout(props);
    expect(listUnsupportedViews(root)).toEqual([]);
    expect(findModifier(root, 'containerBackground')).toMatchObject({ container: 'widget' });
  });

  it('opens its link', () => {
    expect(findModifier(renderLayout({ content: waiting, url: BAKE_URL }), 'widgetURL').url).toBe(
      BAKE_URL,
    );
  });
});

describe('the Home Screen widget', () => {
  const renderLayout = (content, environment) =>
    evaluateLayout(HomeWidgetLayout, { content }, { widgetFamily: 'systemSmall', ...environment });

  it('counts down by itself', () => {
    const timer = listNodes(renderLayout(waiting, IOS_17)).find(({ props }) => props.date);
    expect(timer.props).toMatchObject({ date: getSaturdayAt('19:10'), dateStyle: 'relative' });
  });

  it('shows a due task without a timer', () => {
    expect(listTexts(renderLayout(due, IOS_17))).toEqual([
      'Country loaf',
      'Shape',
      'Now',
      'since 19:10',
    ]);
  });

  it('adds the later events at the medium size', () => {
    const root = renderLayout(waiting, { ...IOS_17, widgetFamily: 'systemMedium' });
    expect(listTexts(root)).toEqual(expect.arrayContaining(['19:30', 'Into the fridge']));
  });

  it('takes the dark fill in dark mode', () => {
    const root = renderLayout(waiting, { ...IOS_17, colorScheme: 'dark' });
    expect(JSON.stringify(findModifier(root, 'containerBackground'))).toContain('#5FC2B2');
  });

  it('draws its own background on iOS 16', () => {
    const root = renderLayout(waiting, { colorScheme: 'light' });
    expect(JSON.stringify(findModifier(root, 'background'))).toContain('#1D7368');
  });
});

describe('the Lock Screen widget', () => {
  const renderLayout = (content, widgetFamily) =>
    evaluateLayout(LockScreenWidgetLayout, { content }, { ...IOS_17, widgetFamily });

  it('counts down by itself in the circular family', () => {
    expect(renderLayout(waiting, 'accessoryCircular').props.timerInterval).toEqual({
      lower: getSaturdayAt('16:10'),
      upper: getSaturdayAt('19:10'),
    });
  });

  it('offers Pro when it is locked', () => {
    expect(listTexts(renderLayout(locked, 'accessoryRectangular'))).toContain('Unlock with Pro');
  });
});

describe('the Live Activity', () => {
  const props = { content: waiting, staleContent: due, staleHint: 'Tap to update' };
  const renderLayout = (activityProps, isStale = false) =>
    evaluateLayout(LiveActivityLayout, activityProps, { colorScheme: 'light', isStale });

  it.each([
    ['empty props', {}, false],
    ['empty props when stale', {}, true],
    ['a countdown', props, false],
    ['the next entry when stale', props, true],
  ])('draws %s with supported views', (_name, activityProps, isStale) => {
    const slots = renderLayout(activityProps, isStale);
    expect(Object.keys(slots)).toEqual(expect.arrayContaining(['banner', 'minimal']));
    expect(Object.values(slots).flatMap(listUnsupportedViews)).toEqual([]);
  });

  it.each(['banner', 'compactTrailing', 'expandedTrailing'])('counts down in %s', (slot) => {
    const timer = listNodes(renderLayout(props)[slot]).find((node) => node.props.countsDown);
    expect(timer.props.timerInterval.upper).toBe(getSaturdayAt('19:10'));
  });

  it('shows the next entry and asks for a tap once it is stale', () => {
    expect(listTexts(renderLayout(props, true).banner)).toEqual([
      'Country loaf',
      'Shape',
      'Now',
      'Tap to update',
      'since 19:10',
    ]);
  });

  it('stays under the 4 KB limit with the longest Chinese title', () => {
    const bakes = [buildBake({ recipe: { title: '麵'.repeat(60) } }, getSaturdayAt('17:00'))];
    const [entry, nextEntry] = buildPublication({
      bakes,
      settings: { language: 'zh-Hant' },
    }).timeline;
    const serializedProps = JSON.stringify({
      ...props,
      content: entry.content,
      staleContent: nextEntry.content,
    });
    // ActivityKit encodes the serialised props as JSON once more.
    expect(Buffer.byteLength(JSON.stringify(serializedProps))).toBeLessThan(3500);
  });
});
