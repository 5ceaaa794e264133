import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { useTheme } from '@/theme/theme';
import { JarIcon } from '@/ui/illustrations/JarIcon';
import { DialogHost } from '@/ui/overlay/DialogHost';
import { TabBar } from '@/ui/screen/TabBar';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.today', icon: Timer },
  { routeName: 'starters', labelKey: 'common.tabs.starters', icon: JarIcon },
  { routeName: 'recipes', labelKey: 'common.tabs.recipes', icon: BookOpen },
  { routeName: 'journal', labelKey: 'common.tabs.journal', icon: NotebookPen },
] as const;

function NavigatorTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useLocalization();
  const tabs = TABS.map(({ routeName, labelKey, icon }) => ({
    label: t(labelKey),
    icon,
    onPress: () => navigation.navigate(routeName),
  }));
  return <TabBar tabs={tabs} selectedIndex={state.index} />;
}

export function TabsLayout(): ReactNode {
  const backgroundColor = useTheme().colors.background;
  return (
    <DialogHost>
      <Tabs
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
        tabBar={(props) => <NavigatorTabBar {...props} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </DialogHost>
  );
}
