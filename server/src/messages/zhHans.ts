import type { Messages } from './en';

export const zhHans: Messages = {
  sentenceSeparator: '',
  profile: {
    domed: '顶部看起来饱满隆起。',
    rounded: '顶部看起来微微鼓起。',
    flat: '顶部看起来比较平。',
    flatAndWet: '顶部看起来比较平，高含水量的面团这样很正常。',
  },
  edge: {
    even: '边缘清晰匀整。',
    uneven: '边缘不太规整。',
    indistinct: '这张照片里看不太清边缘。',
  },
  surface: {
    smooth: '表面光滑紧绷，没有看到撕裂。',
    textured: '表面略有纹理，表皮仍然完整。',
    wrinkled: '表面起皱或有折痕。可能是表皮松弛，也可能是收口或刚折叠过的痕迹。',
    torn: '表面粗糙，有像是撕裂的深色缝隙。籽粒和开裂的手粉看起来也会这样。',
  },
  bubbles: {
    none: '表面几乎看不到气泡。手粉或紧绷的表皮可能会遮住气泡。',
    few: (count, sizes) => `气泡很少：约 ${count} 个，${sizes}。`,
    some: (count, sizes) => `散布着一些气泡：约 ${count} 个，${sizes}。`,
    many: (count, sizes) => `气泡很多：约 ${count} 个，${sizes}。`,
  },
  bubbleSizes: {
    allSmall: '都是小气泡',
    someLarge: (count) => `其中 ${count} 个较大`,
  },
  bulk: {
    wait: (minutes) => `盖好，再发酵 ${minutes} 分钟后重新检查。`,
    signs: (risePct) => `按你的室温，面团体积增加约 ${risePct}%、晃盆时会颤动，主发酵就完成了。`,
    risenEarly:
      '这么早就涨到这个程度并不常见，请核对起始标记。如果晃盆时面团也会颤动，就以面团为准，开始整形。',
    riseBehind: (risePct) =>
      `涨幅还不到通常的 ${risePct}%。如果晃盆时面团不会颤动，就再多等一会儿。`,
    shapeSoon: (minutes) => `在 ${minutes} 分钟内整形，动作要轻，留住气体。`,
    shapeNow: '现在就整形，台面多撒些手粉，手法要轻。',
    shortenProof: '整形后马上冷藏，或把室温下的最后发酵缩短到 30 分钟。',
    rescue: '如果面团撑不住形状，就放进吐司盒烤，或改做佛卡夏。',
    divideBatch: '面团量大，降温慢，冷藏时把各个面团隔开放。',
  },
  proof: {
    wait: (minutes) => `盖好，让最后发酵再进行 ${minutes} 分钟，然后重新检查。`,
    signs: '手指沾粉轻按，凹痕缓慢回弹且留有浅印，就发好了。',
    slowPokeEarly: '面团较软时，发酵初期也可能回弹缓慢。等它看起来也鼓起来再烤。',
    chillIfPlanned: '如果接下来要冷藏发酵，现在就放进冰箱，不用再等。',
    bakeSoon: (minutes) => `尽量在 ${minutes} 分钟内入炉。`,
    bakeNow: '烤箱一热好就入炉。',
    chillDuringPreheat: '如果烤箱还没热好，预热期间先把面团放进冰箱冷藏。',
    scoreShallow: '轻轻倒扣出来，割包要浅，或者不割，以免塌陷。',
  },
  retard: {
    keepChilling: '继续冷藏。冷藏发酵才开始不久，没发好是正常的。',
    warmUpLater: (minutes) => `到了烘烤时间如果仍然紧实，先在室温下放 ${minutes} 分钟。`,
    warmUpNow: (minutes) => `冷面团几乎不再膨胀，烤前先取出盖好，在室温下放 ${minutes} 分钟。`,
    signs: '冷面团即使发好了，摸起来也偏硬。主要看它是否微微鼓起。',
    bakeFromCold: '预热 45 分钟，从冰箱取出后直接割包入炉。',
    canWait: '不用着急：再冷藏几个小时也没问题，只是酸味会稍重一些。',
    bakeNow: '现在就开烤箱。预热的 45 分钟里让面团继续冷藏，然后入炉。',
    checkFridge: '下次放在冷藏室最冷的一层，或稍早一点结束主发酵。',
  },
  unknownPhase: {
    wait: (minutes) => `再等 ${minutes} 分钟，然后重新检查。`,
    continueSoon: (minutes) => `在 ${minutes} 分钟内进行下一步：整形；已整形的话就入炉。`,
    continueNow: '现在就进行下一步：轻轻整形；已整形的话就入炉。',
    signs: (risePct) =>
      `体积增加约 ${risePct}% 时主发酵完成。整形后的面团轻按后缓慢回弹就可以烤了。`,
  },
  room: {
    cool: '厨房偏凉，换个暖和的地方会发得快些。',
    warm: '厨房偏热，面团很快就会发过头，要多留意。',
  },
  photoOnlyCaution: '只凭照片只能粗略猜测，请以涨幅和指压测试为准。',
};
