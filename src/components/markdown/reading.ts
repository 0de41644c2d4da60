import { createContext } from 'react';
import type { Task } from '@/services/editor/rows';
import type { TextRange } from '@/types/note';

export interface Reading {
  /** The note's path, from which its links and pictures are found. */
  path: string;
  highlight?: TextRange;
  onToggle?(task: Task): void;
  /** A tap on the text, with the place in the note where that block ends. */
  onEditAt?(at: number): void;
}

export const ReadingContext = createContext<Reading>({ path: '' });
