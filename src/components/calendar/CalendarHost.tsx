import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/store/context';

/** Opens the screen of a tapped notification, also one that was tapped before the app was unlocked. */
export function CalendarHost() {
  const { notifications } = useServices().device;
  const { route } = useStore(notifications.tapped);
  useEffect(() => {
    if (!route) return;
    notifications.clearTapped();
    // Otherwise a tab's route would stack a second set of tabs on an open note.
    if (router.canDismiss()) router.dismissAll();
    router.navigate(route);
  }, [notifications, route]);
  return null;
}
