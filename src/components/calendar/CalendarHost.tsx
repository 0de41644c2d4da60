import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/store/context';
import { jumpTo } from '@/store/navigation';

/** Opens the screen of a tapped notification, also one that was tapped before the app was unlocked. */
export function CalendarHost() {
  const { notifications } = useServices().device;
  const { route } = useStore(notifications.tapped);
  useEffect(() => {
    if (!route) return;
    notifications.clearTapped();
    jumpTo(route);
  }, [notifications, route]);
  return null;
}
