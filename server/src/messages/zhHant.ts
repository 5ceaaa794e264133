import type { Messages } from './en';

export const zhHant: Messages = {
  sentenceSeparator: '',
  profile: {
    domed: '頂部看起來飽滿隆起。',
    rounded: '頂部看起來微微鼓起。',
    flat: '頂部看起來比較平。',
    flatAndWet: '頂部看起來比較平，高含水量的麵團這樣很正常。',
  },
  edge: {
    even: '邊緣清楚平整。',
    uneven: '邊緣不太整齊。',
    indistinct: '這張照片裡看不太清楚邊緣。',
  },
  surface: {
    smooth: '表面光滑有張力，沒有看到撕裂。',
    textured: '表面略有紋路，表皮仍然完整。',
    wrinkled: '表面起皺或有摺痕。可能是表皮鬆弛，也可能是收口或剛翻麵留下的痕跡。',
    torn: '表面粗糙，有像是撕裂的深色縫隙。種籽和裂開的手粉看起來也會這樣。',
  },
  bubbles: {
    none: '表面幾乎看不到氣泡。手粉或緊繃的表皮可能會遮住氣泡。',
    few: (count, sizes) => `氣泡很少：約 ${count} 個，${sizes}。`,
    some: (count, sizes) => `散布著一些氣泡：約 ${count} 個，${sizes}。`,
    many: (count, sizes) => `氣泡很多：約 ${count} 個，${sizes}。`,
  },
  bubbleSizes: {
    allSmall: '都是小氣泡',
    someLarge: (count) => `其中 ${count} 個比較大`,
  },
  bulk: {
    wait: (minutes) => `蓋好，再發酵 ${minutes} 分鐘後重新檢查。`,
    signs: (risePct) =>
      `以你的室溫來說，麵團體積增加約 ${risePct}%、搖動容器時會晃動，基礎發酵就完成了。`,
    risenEarly:
      '這麼早就長到這個高度並不常見，請確認起始記號。如果搖動容器時麵團也會晃動，就以麵團為準，開始整形。',
    riseBehind: (risePct) =>
      `膨脹幅度還不到一般的 ${risePct}%。如果搖動容器時麵團不會晃動，就再多等一下。`,
    shapeSoon: (minutes) => `在 ${minutes} 分鐘內整形，動作放輕，把氣體留住。`,
    shapeNow: '現在就整形，工作檯多撒些手粉，手法要輕。',
    shortenProof: '整形後馬上冷藏，或把室溫下的最後發酵縮短到 30 分鐘。',
    rescue: '如果麵團撐不住形狀，就放進吐司模烤，或改做佛卡夏。',
    divideBatch: '麵團量大，降溫比較慢，冷藏時麵團之間要留點空間。',
  },
  proof: {
    wait: (minutes) => `蓋好，讓最後發酵再進行 ${minutes} 分鐘，然後重新檢查。`,
    signs: '手指沾粉輕壓，凹痕慢慢回彈並留下淺印，就是發好了。',
    slowPokeEarly: '麵團比較軟的話，發酵初期也可能回彈得慢。等它看起來也膨起來再烤。',
    chillIfPlanned: '如果接下來要冷藏發酵，現在就放進冰箱，不用再等。',
    bakeSoon: (minutes) => `盡量在 ${minutes} 分鐘內進爐。`,
    bakeNow: '烤箱一預熱好就進爐。',
    chillDuringPreheat: '如果烤箱還不夠熱，預熱時先把麵團放進冰箱冷藏。',
    scoreShallow: '輕輕倒扣出來，割線要淺，或乾脆不割，以免消氣。',
  },
  retard: {
    keepChilling: '繼續冷藏。冷藏發酵才開始不久，還沒發好是正常的。',
    warmUpLater: (minutes) => `到了烘烤時間如果還是很緊實，先在室溫下回溫 ${minutes} 分鐘。`,
    warmUpNow: (minutes) =>
      `冰的麵團幾乎不會再膨脹，烤之前先取出蓋好，在室溫下回溫 ${minutes} 分鐘。`,
    signs: '冰的麵團就算發好了，摸起來也偏硬。主要看它有沒有微微膨起。',
    bakeFromCold: '預熱 45 分鐘，從冰箱取出後直接割線進爐。',
    canWait: '不用急：再冷藏幾個小時也沒問題，只是酸味會明顯一點。',
    bakeNow: '現在就開烤箱。預熱的 45 分鐘讓麵團繼續冷藏，然後進爐。',
    checkFridge: '下次放在冷藏室最冷的那一層，或早一點結束基礎發酵。',
  },
  unknownPhase: {
    wait: (minutes) => `再等 ${minutes} 分鐘，然後重新檢查。`,
    continueSoon: (minutes) => `在 ${minutes} 分鐘內進行下一步：整形；已經整形的話就進爐。`,
    continueNow: '現在就進行下一步：輕輕整形；已經整形的話就進爐。',
    signs: (risePct) =>
      `體積增加約 ${risePct}% 時基礎發酵完成。整形後的麵團輕壓後慢慢回彈就可以烤了。`,
  },
  room: {
    cool: '廚房偏涼，換個溫暖的地方會發得快一點。',
    warm: '廚房偏熱，麵團很快就會發過頭，要多留意。',
  },
  photoOnlyCaution: '只看照片只能粗略猜測，請以膨脹幅度和指壓測試為準。',
};
