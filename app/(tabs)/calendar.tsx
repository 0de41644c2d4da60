import { useState } from 'react';
import { AlarmBanner } from '@/components/calendar/AlarmBanner';
import { DayGrid } from '@/components/calendar/DayGrid';
import { DayList } from '@/components/calendar/DayList';
import { PeriodBar } from '@/components/calendar/PeriodBar';
import { ReminderSheet } from '@/components/calendar/ReminderSheet';
import { NotLoaded } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Segmented } from '@/components/common/Segmented';
import { Header } from '@/components/navigation/Header';
import { FolderNotice } from '@/components/notes/FolderNotice';
import { dayOf, suggestedTime } from '@/services/calendar/occurrences';
import { dayName } from '@/services/text/times';
import { useCalendarDays, useMinute, type CalendarView } from '@/store/calendar';
import { useIsSubscribed, useSubscribersOnly } from '@/store/navigation';
import type { ReminderInput } from '@/types/calendar';

const VIEWS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export default function CalendarScreen() {
  const now = useMinute();
  const isSubscribed = useIsSubscribed();
  const [view, setView] = useState<CalendarView>('week');
  const [picked, setPicked] = useState<number | null>(null);
  const [blank, setBlank] = useState<ReminderInput | null>(null);
  const chosen = picked ?? now;
  const { span, query } = useCalendarDays(view, chosen);
  const byDay = query.data ?? {};
  const add = useSubscribersOnly()(() =>
    setBlank({ title: '', type: 'reminder', repeat: 'none', dueAt: suggestedTime(chosen, now) }),
  );

  return (
    <Screen isTab>
      <Header
        title="Calendar"
        status={isSubscribed ? 'Reminders and events' : 'Read-only'}
        trailing={
          <IconButton label="New reminder or event" icon="add" tone="primary" onPress={add} />
        }
      />
      <ScreenBody>
        <FolderNotice />
        <Segmented<CalendarView> label="View" options={VIEWS} value={view} onChange={setView} />
        <PeriodBar {...{ view, chosen, now }} onChoose={setPicked} />
        <DayGrid {...{ span, byDay, chosen, now }} onChoose={setPicked} />
        {Object.keys(byDay).length > 0 && <AlarmBanner />}
        <SectionLabel>{dayName(chosen, now)}</SectionLabel>
        {query.data ? (
          <DayList occurrences={byDay[dayOf(chosen)] ?? []} />
        ) : (
          <NotLoaded query={query} />
        )}
      </ScreenBody>
      {blank && (
        <ReminderSheet
          initial={blank}
          onSaved={({ dueAt }) => setPicked(dueAt)}
          onClose={() => setBlank(null)}
        />
      )}
    </Screen>
  );
}
