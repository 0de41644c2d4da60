import { create } from 'zustand';

export interface Question<Choice extends string> {
  title: string;
  message: string;
  choices: { value: Choice; label: string; destructive?: boolean }[];
  cancelLabel?: string;
}

export const useDialog = create<{
  open: (Question<string> & { answer(value: string | null): void }) | null;
}>(() => ({ open: null }));

/** Asks in the app's one dialog. Null means cancelled. */
export function choose<const Choice extends string>(question: Question<Choice>) {
  useDialog.getState().open?.answer(null);
  return new Promise<Choice | null>((resolve) => {
    const answer = (value: string | null) => {
      useDialog.setState({ open: null });
      resolve(question.choices.find((choice) => choice.value === value)?.value ?? null);
    };
    useDialog.setState({ open: { ...question, answer } });
  });
}

export async function confirm({
  label,
  destructive,
  ...words
}: Omit<Question<never>, 'choices'> & { label: string; destructive?: boolean }) {
  return (await choose({ ...words, choices: [{ value: 'yes', label, destructive }] })) !== null;
}
