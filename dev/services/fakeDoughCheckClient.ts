import type { DoughCheckResponse } from '@/domain/doughCheck/contract';
import type { Language } from '@/domain/settings';
import type { DoughCheckClient } from '@/services/doughCheckClient';

const RESPONSE_DELAY_MS = 900;

export const FAKE_DOUGH_CHECK_MODES = [
  'perfect',
  'under',
  'over',
  'tooDark',
  'failure',
  'timeout',
] as const;

type ResponseText = Pick<DoughCheckResponse, 'findings' | 'nextSteps'>;

const RESPONSE_TEXT: Record<Language, ResponseText> = {
  en: {
    findings: {
      shape: 'The top looks well domed. The edge is clean and even.',
      surface: 'Smooth and taut, with no tears to be seen.',
      aeration: 'A scattering of bubbles: about 25, 3 of them large.',
    },
    nextSteps: ['Shake the bowl gently and see how it wobbles.', 'Look again in 30 minutes.'],
  },
  'zh-Hans': {
    findings: {
      shape: '顶部饱满隆起，边缘整齐。',
      surface: '光滑紧绷，没有撕裂。',
      aeration: '约有 25 个气泡，其中 3 个较大。',
    },
    nextSteps: ['轻轻晃一晃盆，看看面团会不会颤动。', '30 分钟后再看一次。'],
  },
  'zh-Hant': {
    findings: {
      shape: '頂部飽滿隆起，邊緣整齊。',
      surface: '光滑緊繃，沒有撕裂。',
      aeration: '約有 25 個氣泡，其中 3 個較大。',
    },
    nextSteps: ['輕輕晃一下盆子，看看麵團會不會抖動。', '30 分鐘後再看一次。'],
  },
};

export interface FakeDoughCheckClient extends DoughCheckClient {
  /** `server` passes requests to the client for the local server. */
  mode: (typeof FAKE_DOUGH_CHECK_MODES)[number] | 'server';
}

export function createFakeResult(
  verdict: DoughCheckResponse['verdict'],
  language: Language,
): DoughCheckResponse {
  return { verdict, confidence: 0.82, ...RESPONSE_TEXT[language] };
}

/** Starts in `server` mode when it is given a `serverClient`. */
export function createFakeDoughCheckClient(serverClient?: DoughCheckClient): FakeDoughCheckClient {
  const client: FakeDoughCheckClient = {
    mode: serverClient ? 'server' : 'perfect',
    async analyzePhoto(request, signal) {
      const { mode } = client;
      if (mode === 'server') {
        if (!serverClient) throw new Error('Mode "server" requires a serverClient');
        return serverClient.analyzePhoto(request, signal);
      }
      await new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
        if (mode !== 'timeout') setTimeout(resolve, RESPONSE_DELAY_MS);
      });
      if (mode === 'failure' || mode === 'timeout') throw new Error('Simulated server failure');
      if (mode === 'tooDark') return { status: 'rejected', reason: mode };
      return { status: 'analyzed', result: createFakeResult(mode, request.language) };
    },
  };
  return client;
}
