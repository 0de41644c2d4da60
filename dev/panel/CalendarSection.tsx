import { format } from 'date-fns/format';
import { useState } from 'react';
import { useStore } from 'zustand';
import { counted } from '@/services/text/counted';
import { ALARM_ACTIONS } from '@/types/notifications';
import { Action, Section, Toggle } from './controls';
import { useWorld } from './world';

const SAMPLE_PAYMENT = { merchant: 'Lidl', amount: '12,50 €', currency: '', date: '' };

function Tray() {
  const { notifications, systemCalendars } = useWorld().device;
  const shown = useStore(notifications.shown);
  const waiting = useStore(notifications.waiting);
  const mirrored = Object.values(useStore(systemCalendars.calendars)).flatMap(Object.keys);
  return (
    <>
      {shown.length === 0 && <p>The tray is empty.</p>}
      {shown.map((notice) => (
        <article key={notice.id} aria-label={notice.title} className="controls">
          <p>
            <strong>{notice.title}</strong> · {notice.body}
          </p>
          <Action label="Open" run={() => notifications.tap(notice)} />
          {'at' in notice &&
            (['done', 'snooze'] as const).map((action) => (
              <Action
                key={action}
                label={ALARM_ACTIONS[action]}
                run={() => notifications.press({ action, notificationId: notice.id })}
              />
            ))}
        </article>
      ))}
      <p>
        {waiting.length} scheduled
        {waiting[0] &&
          `, next “${waiting[0].title}” on ${format(waiting[0].at, 'EEE d MMM, HH:mm')}`}
        . {counted(mirrored.length, 'event')} in the phone’s calendar.
      </p>
      <Toggle
        label="Exact alarms allowed (Android)"
        value={useStore(notifications.exactAlarms).areAllowed}
        onChange={(areAllowed) => notifications.exactAlarms.setState({ areAllowed })}
      />
    </>
  );
}

function PaymentForm() {
  const { spending } = useWorld().services;
  const [payment, setPayment] = useState(SAMPLE_PAYMENT);
  const [reply, setReply] = useState('');
  async function send() {
    const logged = await spending.logPayment(payment);
    setReply(logged.ok ? `Stored: ${logged.value.title}` : `Rejected: ${logged.message}`);
  }
  return (
    <>
      {Object.entries(payment).map(([field, value]) => (
        <input
          key={field}
          type="text"
          aria-label={field}
          placeholder={field}
          value={value}
          style={{ flexBasis: '40%' }}
          onChange={({ target }) => setPayment({ ...payment, [field]: target.value })}
        />
      ))}
      <Action label="Send payment" run={send} />
      <p role="status">{reply}</p>
    </>
  );
}

export function CalendarSection() {
  return (
    <>
      <Section title="Notifications">
        <Tray />
      </Section>
      <Section title="Payment automation">
        <PaymentForm />
      </Section>
    </>
  );
}
