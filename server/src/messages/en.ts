// No message states a temperature, because the server does not know the baker's scale.
export const en = {
  sentenceSeparator: ' ',
  profile: {
    domed: 'The top looks well domed.',
    rounded: 'The top looks gently rounded.',
    flat: 'The top looks fairly flat.',
    flatAndWet: 'The top looks fairly flat, which is normal for a dough this wet.',
  },
  edge: {
    even: 'The edge is clean and even.',
    uneven: 'The edge is uneven.',
    indistinct: 'The edge is hard to make out in this photo.',
  },
  surface: {
    smooth: 'Smooth and taut, with no tears to be seen.',
    textured: 'Lightly textured, and the skin is holding together.',
    wrinkled: 'Wrinkled or creased. A slack skin looks like this, and so do seams and fresh folds.',
    torn: 'Rough, with dark gaps that look like tears. Seeds and cracked flour can look the same.',
  },
  bubbles: {
    none: 'Hardly any bubbles show on the surface. Flour or a tight skin can hide them.',
    few: (count: number, sizes: string): string => `Only a few bubbles: about ${count}, ${sizes}.`,
    some: (count: number, sizes: string): string =>
      `A scattering of bubbles: about ${count}, ${sizes}.`,
    many: (count: number, sizes: string): string => `Plenty of bubbles: about ${count}, ${sizes}.`,
  },
  bubbleSizes: {
    allSmall: 'all small',
    someLarge: (count: number): string => `${count} of them large`,
  },
  bulk: {
    wait: (minutes: number): string =>
      `Keep it covered for another ${minutes} minutes, then check again.`,
    signs: (risePct: number): string =>
      `In your kitchen, bulk is done when the dough has grown by about ${risePct}% and wobbles when you shake the bowl.`,
    risenEarly:
      'That much rise is unusual this early, so check your starting mark. If the dough also wobbles when you shake the bowl, trust it and shape.',
    riseBehind: (risePct: number): string =>
      `The rise is short of the usual ${risePct}%. If the dough doesn’t wobble when you shake the bowl, give it longer.`,
    shapeSoon: (minutes: number): string =>
      `Shape within the next ${minutes} minutes, gently, to keep the gas in.`,
    shapeNow: 'Shape now, with a light touch and a well-floured worktop.',
    shortenProof: 'Put it in the fridge straight after shaping, or cut a room proof to 30 minutes.',
    rescue: 'If it won’t hold a shape, bake it in a tin or as focaccia.',
    divideBatch: 'A batch this big cools slowly, so space the loaves apart in the fridge.',
  },
  proof: {
    wait: (minutes: number): string =>
      `Let it proof, covered, for another ${minutes} minutes, then check again.`,
    signs:
      'It’s ready when a floured fingertip leaves a dent that fills back slowly and only partly.',
    slowPokeEarly:
      'Soft dough can fill a dent slowly this early too. Wait until the loaf also looks puffed.',
    chillIfPlanned: 'If a cold retard comes next, put it in the fridge now instead.',
    bakeSoon: (minutes: number): string => `Aim to bake within the next ${minutes} minutes.`,
    bakeNow: 'Bake as soon as the oven is hot.',
    chillDuringPreheat:
      'If the oven isn’t hot yet, keep the dough in the fridge while it preheats.',
    scoreShallow: 'Turn it out gently and score shallow, or not at all, so it doesn’t deflate.',
  },
  retard: {
    keepChilling:
      'Leave it in the fridge. This early in the cold retard, it isn’t meant to be ready.',
    warmUpLater: (minutes: number): string =>
      `If it still looks tight at baking time, give it ${minutes} minutes on the worktop first.`,
    warmUpNow: (minutes: number): string =>
      `Cold dough barely rises, so take it out and give it ${minutes} minutes on the worktop, covered, before baking.`,
    signs: 'Cold dough feels firm even when it’s ready. Look for a slightly puffed loaf.',
    bakeFromCold: 'Preheat for 45 minutes, then score and bake straight from the fridge.',
    canWait: 'No rush: it will keep in the fridge for a few more hours, and turn a little tangier.',
    bakeNow: 'Start the oven now. Keep the dough cold for the 45 minutes of preheating, then bake.',
    checkFridge: 'Next time, use the coldest shelf or end bulk a little sooner.',
  },
  unknownPhase: {
    wait: (minutes: number): string => `Give it another ${minutes} minutes, then check again.`,
    continueSoon: (minutes: number): string =>
      `Move on within ${minutes} minutes: shape it, or bake it if it’s already shaped.`,
    continueNow: 'Move on now: shape it gently, or bake it if it’s already shaped.',
    signs: (risePct: number): string =>
      `Bulk is done at about ${risePct}% growth. A shaped loaf is ready when a poke fills back slowly.`,
  },
  room: {
    cool: 'Your kitchen is cool. A warmer spot will speed things up.',
    warm: 'Your kitchen is warm, so the dough can go from ready to over quickly. Stay close.',
  },
  photoOnlyCaution:
    'A photo alone is only a rough guess. Trust the rise and the poke test over it.',
};

export type Messages = typeof en;
