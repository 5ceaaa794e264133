import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';

import { EmptyState } from '../EmptyState';
import { navigateBack } from './navigateBack';
import { ScrollBody } from './ScrollBody';
import { StackScreen } from './StackScreen';
import { JarIllustration } from '../illustrations/JarIllustration';

/** For a route whose record does not exist, as after a deletion or from an old link. */
export function MissingItemScreen({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  const { t } = useLocalization();
  return (
    <StackScreen title={t('common.appName')}>
      <ScrollBody>
        <EmptyState
          illustration={<JarIllustration phase="pastPeak" size={132} />}
          title={title}
          message={message}
          primaryAction={{ label: t('common.failure.goBack'), onPress: navigateBack }}
        />
      </ScrollBody>
    </StackScreen>
  );
}
