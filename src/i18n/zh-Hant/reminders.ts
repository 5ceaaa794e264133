import type { Translation } from '../translation';

export const reminders: Translation<'reminders'> = {
  title: '提醒',
  banner: {
    denied: {
      title: '提醒已關閉',
      message: '允許通知後，每個步驟時間一到，我們就會告訴你。',
      action: '開啟設定',
    },
    inexact: {
      title: '提醒可能會延遲',
      message: '在你允許「鬧鐘與提醒」之前，Android 最多可能將提醒延後一小時。',
      action: '允許準時提醒',
    },
    undetermined: {
      title: '不錯過每一次翻麵',
      message: '允許通知後，每個步驟時間一到，我們就會告訴你。',
      action: '開啟提醒',
    },
    failed: {
      title: '提醒沒有更新成功',
      message: '你的變更已儲存，但提醒可能會漏掉，或仍照原本的時間送出。',
      action: '再試一次',
    },
  },
  settings: {
    notifications: '通知',
    notificationsHint: '烘焙的每個步驟，以及酵種的提醒',
    permission: '手機權限',
    status: {
      granted: '已允許',
      inexact: '已允許，但可能延遲',
      denied: '未允許',
      undetermined: '尚未詢問',
    },
  },
  test: {
    send: '傳送測試提醒',
    scheduled: '測試提醒會在 {{seconds}} 秒後送達。',
    blocked: '你的手機未允許 Ovenward 傳送通知。',
    title: '提醒運作正常',
    body: '麵團需要你的時候，我們就會這樣告訴你。',
  },
  starter: {
    peak: { title: '{{name}}快到高峰了', body: '如果表面隆起、充滿氣泡，現在就可以混合麵團了。' },
    feeding: { title: '{{name}}餓了', body: '現在餵養，下次烘焙時它才有活力。' },
  },
};
