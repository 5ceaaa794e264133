import type { Translation } from '../translation';

export const doughCheck: Translation<'doughCheck'> = {
  title: '麵團檢測',
  open: '檢測麵團',
  history: '麵團檢測紀錄',
  framingAdvice: {
    title: '靠近一點拍',
    message: '從正上方拍，一次只拍一個麵團，置中並盡量填滿畫面。光線要充足，別讓手和工具入鏡。',
  },
  riseQuestion: '麵團長高了多少？',
  questionHint: '選填，填了判斷會準很多。',
  pokeQuestion: '按一下，指印會怎麼樣？',
  poke: { fast: '馬上回彈', slow: '慢慢回彈', none: '不回彈' },
  consent: {
    title: '要傳送到我們的伺服器嗎？',
    message:
      '照片會連同這次烘焙的麵粉重量、含水量、室溫和進度，以及你的回答和使用的語言，傳送到 Ovenward 自己的伺服器。分析完就丟棄：不會儲存，也不會給其他人看。',
    confirm: '同意並繼續',
  },
  analysing: '正在觀察你的麵團…',
  offline: '需要網路連線；照片已保留，請稍後重試',
  failed: '無法分析，請再試一次',
  unsent: '尚未分析',
  unsentHint: '照片和拍攝當時的資料都保留在這裡。',
  retakeAdvice: {
    tooDark: '照片太暗了。請到窗邊或開燈再拍。',
    tooBlurred: '照片有點模糊。請拿穩手機，點一下麵團對焦。',
    notDough: '找不到麵團，請靠近一點再拍。',
    photoMissing: '這張照片已不在這支手機上，請重新拍一張。',
  },
  retry: '重試',
  retake: '重新拍攝',
  photo: '你的麵團',
  verdict: { under: '發酵不足', perfect: '恰到好處', over: '發酵過度' },
  confidence: '可信度 {{percent}}',
  asExpected: '時間還早，這很正常。照原本的計畫繼續就好。',
  findings: { title: '照片裡看到的', shape: '形狀', surface: '表面', aeration: '氣泡' },
  nextSteps: '接下來怎麼做',
  basis: {
    title: '判斷依據',
    time: '已過預計時間的 {{percent}}',
    rise: '長高了 {{percent}}',
    poke: '指壓測試：{{response}}',
    note: '判斷主要看這些。單憑照片無法可靠地看出是否發好，所以照片只在難以判斷時起作用。',
  },
  action: { shape: '現在整形', retard: '現在冷藏', preheat: '現在預熱' },
  delete: {
    label: '刪除這次檢測',
    title: '要刪除這次檢測嗎？',
    message: '照片也會一併刪除。',
    done: '檢測已刪除',
  },
  unavailable: {
    title: '目前無法檢測',
    message: '基礎發酵、最後發酵和冷藏發酵期間都可以檢測。',
  },
};
