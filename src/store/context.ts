import { createContext, use, type ComponentType } from 'react';
import type { Services } from '@/services/createServices';
import type { DatePickerProps } from '@/types/system';

/** What an entry hands to the app. */
export const EntryContext = createContext<{
  services: Services;
  DatePicker: ComponentType<DatePickerProps>;
} | null>(null);

export function useEntry() {
  const entry = use(EntryContext);
  if (!entry) throw new Error('Screens must be mounted inside <App>.');
  return entry;
}

export const useServices = () => useEntry().services;
