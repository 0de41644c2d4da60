import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Editor } from '@/components/editor/Editor';
import { withUnixLineEnds } from '@/services/markdown/noteFile';
import { useIsSubscribed } from '@/store/navigation';

export default function NewNoteScreen() {
  const { text = '' } = useLocalSearchParams<{ text?: string }>();
  // A subscription that lapses later must not take away what is being typed.
  const [canWrite] = useState(useIsSubscribed());
  if (!canWrite) return <Redirect href="/paywall" />;
  return <Editor opened={null} offered={withUnixLineEnds(String(text)).trim()} />;
}
