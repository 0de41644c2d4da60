import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { meetingSize } from '@/constants/meetings';
import { BAR_TEXT_SCALE, size, space } from '@/constants/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { TABS, type Tab } from './parts';

const LABELS: Record<Tab, string> = {
  summary: 'Summary',
  keyPoints: 'Key points',
  decisions: 'Decisions',
  actions: 'Actions',
  transcript: 'Transcript',
};

export function MeetingTabs({ value, onChange }: { value: Tab; onChange(tab: Tab): void }) {
  const [isRoomy, setIsRoomy] = useState(true);
  const row = useRef<ScrollView>(null);
  return (
    <View
      onLayout={({ nativeEvent }) => setIsRoomy(nativeEvent.layout.width >= meetingSize.roomyTabs)}
    >
      <ScrollView
        ref={row}
        horizontal
        // With large text, the tab that a source opens would start out of sight.
        onContentSizeChange={() =>
          value === 'transcript' && row.current?.scrollToEnd({ animated: false })
        }
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.margins}
      >
        <View role="tablist" style={styles.tabs}>
          {TABS.map((tab) => (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={tab === value}
              onPress={() => onChange(tab)}
              style={[styles.tab, tab === value && styles.chosen]}
            >
              <AppText
                variant={isRoomy ? 'control' : 'tab'}
                color={tab === value ? colors.text : colors.textFaint}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                centered
              >
                {LABELS[tab]}
              </AppText>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { flexGrow: 1, paddingHorizontal: space.lg },
  tabs: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    borderBottomWidth: size.line,
    borderBottomColor: colors.border,
  },
  tab: { marginBottom: -size.line, borderBottomWidth: size.edge, borderBottomColor: 'transparent' },
  chosen: { borderBottomColor: colors.cyan },
});
