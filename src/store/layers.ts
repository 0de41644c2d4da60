import type { ReactNode } from 'react';
import { create } from 'zustand';

/** The sheets and dialogs that are open, in the order that they opened. */
export const useLayers = create<Record<string, ReactNode>>(() => ({}));
