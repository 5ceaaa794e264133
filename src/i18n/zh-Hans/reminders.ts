import type { Translation } from '../translation';

export const reminders: Translation<'reminders'> = {
  title: '提醒',
  banner: {
    denied: {
      title: '提醒已关闭',
      message: '允许通知后，每一步到点时我们都会告诉你。',
      action: '打开设置',
    },
    inexact: {
      title: '提醒可能会延迟',
      message: '在你允许“闹钟和提醒”之前，Android 最多可能把提醒推迟一小时。',
      action: '允许准时提醒',
    },
    undetermined: {
      title: '不错过每一次折叠',
      message: '允许通知后，每一步到点时我们都会告诉你。',
      action: '开启提醒',
    },
    failed: {
      title: '提醒没能更新',
      message: '你的改动已保存，但提醒可能会漏掉，或仍按原来的时间发出。',
      action: '重试',
    },
  },
  settings: {
    notifications: '通知',
    notificationsHint: '烘焙的每一步，以及酵种的提醒',
    permission: '手机权限',
    status: {
      granted: '已允许',
      inexact: '已允许，但可能延迟',
      denied: '未允许',
      undetermined: '尚未询问',
    },
  },
  test: {
    send: '发送测试提醒',
    scheduled: '测试提醒将在 {{seconds}} 秒后送达。',
    blocked: '你的手机未允许 Ovenward 发送通知。',
    title: '提醒一切正常',
    body: '面团需要你的时候，我们就会这样告诉你。',
  },
  starter: {
    peak: { title: '{{name}}快到峰值了', body: '如果顶部鼓起、满是气泡，现在就可以混合面团了。' },
    feeding: { title: '{{name}}饿了', body: '现在喂养，下次烘焙时它才有劲。' },
  },
};
