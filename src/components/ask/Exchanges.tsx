import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { Exchange } from '@/types/assistant';
import { ExchangeView } from './ExchangeView';

/** The conversation, scrolled so that the newest exchange is read from its start. */
export function Exchanges({ exchanges }: { exchanges: Exchange[] }) {
  const scroller = useRef<ScrollView>(null);
  const heights = useRef({ frame: 0, content: 0, newest: 0 });

  function measured(part: keyof typeof heights.current, height: number) {
    heights.current[part] = height;
    const { frame, content, newest } = heights.current;
    scroller.current?.scrollTo({ y: Math.max(0, content - Math.max(frame, newest + space.xxl)) });
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => measured('frame', nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => measured('content', height)}
      contentContainerStyle={styles.column}
    >
      {exchanges.map((exchange) => (
        <View
          key={exchange.id}
          onLayout={({ nativeEvent }) => {
            if (exchange === exchanges.at(-1)) measured('newest', nativeEvent.layout.height);
          }}
        >
          <ExchangeView exchange={exchange} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ column: { gap: space.lg, padding: space.lg } });
