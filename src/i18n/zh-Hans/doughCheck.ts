import type { Translation } from '../translation';

export const doughCheck: Translation<'doughCheck'> = {
  title: '面团检测',
  open: '检测面团',
  history: '面团检测记录',
  framingAdvice: {
    title: '靠近一点拍',
    message: '从正上方拍，一次只拍一个面团，居中并尽量占满画面。光线要充足，别让手和工具入镜。',
  },
  riseQuestion: '面团涨了多少？',
  questionHint: '选填，填了判断会准得多。',
  pokeQuestion: '按一下，指印会怎样？',
  poke: { fast: '马上回弹', slow: '慢慢回弹', none: '不回弹' },
  consent: {
    title: '要发送到我们的服务器吗？',
    message:
      '照片会连同这次烘焙的面粉重量、含水量、室温和进度，以及你的回答和所用语言，发送到 Ovenward 自己的服务器。分析完即丢弃：不作保存，也不会给其他人看。',
    confirm: '同意并继续',
  },
  analysing: '正在观察你的面团…',
  offline: '需要联网；照片已保留，请稍后重试',
  failed: '无法分析，请再试一次',
  unsent: '尚未分析',
  unsentHint: '照片和拍摄时的数据都保留在这里。',
  retakeAdvice: {
    tooDark: '照片太暗了。请到窗边或开灯再拍。',
    tooBlurred: '照片有点糊。请拿稳手机，轻点面团对焦。',
    notDough: '没找到面团，请靠近一些再拍。',
    photoMissing: '这张照片已不在这部手机上，请重新拍一张。',
  },
  retry: '重试',
  retake: '重新拍摄',
  photo: '你的面团',
  verdict: { under: '发酵不足', perfect: '恰到好处', over: '发酵过度' },
  confidence: '可信度 {{percent}}',
  asExpected: '时间还早，这很正常。按原计划继续就好。',
  findings: { title: '照片里看到的', shape: '形状', surface: '表面', aeration: '气泡' },
  nextSteps: '接下来怎么做',
  basis: {
    title: '判断依据',
    time: '已过预计时间的 {{percent}}',
    rise: '涨了 {{percent}}',
    poke: '指压测试：{{response}}',
    note: '判断主要看这些。单凭照片无法可靠地看出是否发好，所以照片只在难以判断时起作用。',
  },
  action: { shape: '现在整形', retard: '现在冷藏', preheat: '现在预热' },
  delete: {
    label: '删除这次检测',
    title: '要删除这次检测吗？',
    message: '照片也会一并删除。',
    done: '检测已删除',
  },
  unavailable: {
    title: '现在无法检测',
    message: '主发酵、最后发酵和冷藏发酵期间都可以检测。',
  },
};
