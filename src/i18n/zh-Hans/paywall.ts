import type { Translation } from '../translation';

export const paywall: Translation<'paywall'> = {
  title: 'Ovenward Pro',
  purchase: '订阅',
  restore: '恢复购买',
  manage: '管理订阅',
  manageFailed: '页面未能打开。你可以在 {{store}} 的订阅中找到 Pro。',
  loading: '正在获取价格',
  packagesLabel: '订阅周期',
  saving: '省 {{savingPct}}%',
  benefitsTitle: 'Pro 多了这些',
  includedTitle: '你的 Pro 功能',
  renewalTerms:
    'Pro 通过你的 {{store}} 账户扣款，并按相同周期和价格自动续订。如需停止，请至少在续订前 24 小时到 {{store}} 的订阅中取消。已保存的内容始终属于你。',
  packages: {
    monthly: {
      title: '按月订阅',
      period: '每月',
      summary: '每月 {{price}}，自动续订，可随时取消。',
    },
    yearly: {
      title: '按年订阅',
      period: '每年',
      summary: '每年 {{price}}，自动续订，可随时取消。',
    },
  },
  reasons: {
    none: {
      title: '烘焙不设限',
      message:
        '免费版可保存 {{recipes}} 份食谱、{{bakeLogs}} 篇日志和 {{starters}} 个酵种。Pro 不限数量。',
    },
    recipes: {
      title: '食谱存满了',
      message: '免费版可保存 {{recipes}} 份自己的食谱。升级 Pro，或删除一些腾出位置。',
    },
    bakeLogs: {
      title: '日志写满了',
      message: '免费版可保存 {{bakeLogs}} 篇日志。升级 Pro，或删除一些腾出位置。',
    },
    starters: {
      title: '再养一罐吧',
      message: '免费版可照看一个酵种。有了 Pro，黑麦种、硬种都能一起记录。',
    },
    doughCheck: {
      title: '帮你再看一眼面团',
      message: '根据时间、涨幅和指压测试估算发酵程度，并描述照片中的面团。',
    },
    advancedCharts: { title: '看清一整季', message: '查看酵种 90 天的变化，并叠加含水量曲线。' },
    pdfExport: { title: '留在纸上', message: '把烘焙或酵种记录导出为 PDF，方便打印和分享。' },
    lockScreenWidgets: {
      title: '下一步，一眼就知道',
      message: '把倒计时放进锁屏小组件，满手面团时也看得到。',
    },
    prioritySupport: { title: '不用排队', message: 'Pro 用户有专属支持邮箱，我们会优先查看。' },
  },
  benefits: {
    recipes: { title: '食谱不限量', detail: '每份食谱和改良版都能保存' },
    bakeLogs: { title: '日志不限量', detail: '每个面包都有照片和笔记' },
    starters: { title: '多个酵种', detail: '各有自己的分数和提醒' },
    doughCheck: { title: '面团检测', detail: '根据时间、涨幅和指压估算，并描述照片。需要联网' },
    advancedCharts: { title: '高级图表', detail: '90 天范围，叠加含水量' },
    pdfExport: { title: '导出 PDF', detail: '打印或分享烘焙和酵种记录' },
    lockScreenWidgets: { title: '锁屏小组件', detail: '不解锁也能看倒计时' },
    prioritySupport: { title: '优先支持', detail: '我们会先看你的邮件' },
  },
  offline: { title: '当前没有网络', message: '订阅和恢复购买需要联网。你的烘焙不受影响。' },
  unavailable: { title: '商店没有响应', message: '请确认已登录 {{store}} 账户，然后重试。' },
  pending: {
    title: '正在等待付款',
    message:
      '这笔付款还需要在 {{store}} 账户中批准或完成。之后 Pro 会自动解锁，现在可以先关闭此页。',
  },
  unconfirmed: {
    title: 'Pro 需要联网确认',
    message:
      '已超过 {{days}} 天未能连接你的 {{store}} 账户。联网后重新打开 Ovenward 即可，无需再次付款。',
  },
  welcome: { title: '欢迎使用 Pro', message: '全部功能已解锁。祝你烘焙愉快。' },
  active: {
    title: '你已拥有 Pro',
    message: '谢谢支持。方案和续订日期可在 {{store}} 的订阅中查看。',
  },
  outcomes: {
    purchased: 'Pro 已解锁',
    restored: 'Pro 已恢复',
    pending: '付款完成后 Pro 会自动解锁',
    cancelled: '已取消，没有任何变动。',
    nothingToRestore: '此 {{store}} 账户没有有效的 Pro 订阅',
    networkError: '没有网络，请联网后重试。',
    storeUnavailable: '商店没有响应，请稍后重试。',
    notAllowed: '商店拒绝了请求。请检查付款方式和购买限制。',
    failed: '操作未完成。如果已经付款，请点“恢复购买”。',
  },
  settings: {
    title: '订阅',
    open: '了解 Ovenward Pro',
    restore: '恢复购买',
    included: '查看包含的功能',
    manageHint: '在 {{store}} 账户中更改或取消',
  },
  support: {
    title: '支持',
    email: '给我们发邮件',
    noMailApp: '未能打开邮件应用。请写信至 {{address}}',
  },
};
