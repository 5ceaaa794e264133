import { router } from 'expo-router';
import { useEffect } from 'react';

import { useReminderStore } from './reminderStore';

/**
 * Opens the route of a tapped reminder. Mount it with the root navigator: on a cold start the tap
 * arrives earlier, when the router would drop the navigation.
 */
export function useReminderNavigation(): void {
  const pendingLink = useReminderStore((state) => state.pendingLink);
  useEffect(() => {
    if (pendingLink === null) return;
    useReminderStore.setState({ pendingLink: null });
    router.navigate(pendingLink);
  }, [pendingLink]);
}
