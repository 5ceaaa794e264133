import type { Translation } from '../translation';

export const paywall: Translation<'paywall'> = {
  title: 'Ovenward Pro',
  purchase: '訂閱',
  restore: '回復購買',
  manage: '管理訂閱',
  manageFailed: '無法開啟頁面。你可以在 {{store}} 的訂閱項目中找到 Pro。',
  loading: '正在取得價格',
  packagesLabel: '訂閱週期',
  saving: '省 {{savingPct}}%',
  benefitsTitle: 'Pro 多了這些',
  includedTitle: '你的 Pro 功能',
  renewalTerms:
    'Pro 會透過你的 {{store}} 帳號扣款，並以相同週期與價格自動續訂。若要停止，請在續訂前至少 24 小時到 {{store}} 的訂閱項目取消。已儲存的內容永遠屬於你。',
  packages: {
    monthly: { title: '月繳', period: '每月', summary: '每月 {{price}}，自動續訂，可隨時取消。' },
    yearly: { title: '年繳', period: '每年', summary: '每年 {{price}}，自動續訂，可隨時取消。' },
  },
  reasons: {
    none: {
      title: '烘焙不設限',
      message:
        '免費版可儲存 {{recipes}} 份食譜、{{bakeLogs}} 篇日誌和 {{starters}} 個酵種。Pro 不限數量。',
    },
    recipes: {
      title: '食譜存滿了',
      message: '免費版可儲存 {{recipes}} 份自己的食譜。升級 Pro，或刪除一些騰出空間。',
    },
    bakeLogs: {
      title: '日誌寫滿了',
      message: '免費版可儲存 {{bakeLogs}} 篇日誌。升級 Pro，或刪除一些騰出空間。',
    },
    starters: {
      title: '再養一罐吧',
      message: '免費版可照顧一個酵種。有了 Pro，裸麥種、硬種都能一起記錄。',
    },
    doughCheck: {
      title: '幫你再看一眼麵團',
      message: '依時間、膨脹幅度和指壓測試估計發酵程度，並描述照片中的麵團。',
    },
    advancedCharts: { title: '看清一整季', message: '查看酵種 90 天的變化，並疊加含水量曲線。' },
    pdfExport: { title: '留在紙上', message: '把烘焙或酵種紀錄匯出成 PDF，方便列印與分享。' },
    lockScreenWidgets: {
      title: '下一步，一眼就知道',
      message: '把倒數計時放進鎖定畫面小工具，滿手麵團時也看得到。',
    },
    prioritySupport: { title: '不用排隊', message: 'Pro 使用者有專屬客服信箱，我們會優先查看。' },
  },
  benefits: {
    recipes: { title: '食譜無上限', detail: '每份食譜與改良版都能儲存' },
    bakeLogs: { title: '日誌無上限', detail: '每個麵包都有照片和筆記' },
    starters: { title: '多個酵種', detail: '各有自己的分數與提醒' },
    doughCheck: { title: '麵團檢測', detail: '依時間、膨脹幅度和指壓估計，並描述照片。需要連線' },
    advancedCharts: { title: '進階圖表', detail: '90 天範圍，疊加含水量' },
    pdfExport: { title: '匯出 PDF', detail: '列印或分享烘焙與酵種紀錄' },
    lockScreenWidgets: { title: '鎖定畫面小工具', detail: '不用解鎖也能看倒數' },
    prioritySupport: { title: '優先客服', detail: '我們會先看你的來信' },
  },
  offline: { title: '目前沒有網路', message: '訂閱與回復購買需要連線。你的烘焙不受影響。' },
  unavailable: { title: '商店沒有回應', message: '請確認已登入 {{store}} 帳號，然後再試一次。' },
  pending: {
    title: '正在等待付款',
    message:
      '這筆款項還需要在 {{store}} 帳號中核准或完成。之後 Pro 會自動解鎖，現在可以先關閉此頁。',
  },
  unconfirmed: {
    title: 'Pro 需要連線確認',
    message:
      '已超過 {{days}} 天無法連上你的 {{store}} 帳號。連線後重新開啟 Ovenward 即可，不必再次付款。',
  },
  welcome: { title: '歡迎使用 Pro', message: '所有功能都已解鎖。祝你烘焙愉快。' },
  active: {
    title: '你已擁有 Pro',
    message: '謝謝支持。方案與續訂日期可在 {{store}} 的訂閱項目查看。',
  },
  outcomes: {
    purchased: 'Pro 已解鎖',
    restored: 'Pro 已回復',
    pending: '付款完成後 Pro 會自動解鎖',
    cancelled: '已取消，沒有任何變動。',
    nothingToRestore: '這個 {{store}} 帳號沒有有效的 Pro 訂閱',
    networkError: '沒有網路，請連線後再試一次。',
    storeUnavailable: '商店沒有回應，請稍後再試。',
    notAllowed: '商店拒絕了要求。請檢查付款方式與購買限制。',
    failed: '這次沒有完成。如果已經付款，請點「回復購買」。',
  },
  settings: {
    title: '訂閱',
    open: '了解 Ovenward Pro',
    restore: '回復購買',
    included: '查看包含的功能',
    manageHint: '在 {{store}} 帳號中更改或取消',
  },
  support: {
    title: '支援',
    email: '寄信給我們',
    noMailApp: '無法開啟郵件 App。請寄信至 {{address}}',
  },
};
