import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { nextSunday } from 'date-fns/nextSunday';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReminderInput, Repeat } from '@/types/calendar';
import type { Sampler } from './sampler';

type Plan = [
  daysAhead: number,
  hour: number,
  minute: number,
  title: string,
  type: ReminderInput['type'],
  repeat?: Repeat,
];

const plansFrom = (now: number): Plan[] => [
  [0, 18, 30, 'Pick up the parcel', 'reminder'],
  [0, 20, 0, 'Dinner with Ana', 'event'],
  [1, 9, 0, 'Send Maya the offsite budget', 'reminder'],
  [4, 14, 15, 'Dentist', 'event'],
  [9, 7, 20, 'Flight to Lisbon', 'event'],
  [differenceInCalendarDays(nextSunday(now), now), 8, 0, 'Long run with Sam', 'event', 'weekly'],
  [
    differenceInCalendarDays(startOfMonth(addMonths(now, 1)), now),
    9,
    0,
    'Pay rent',
    'reminder',
    'monthly',
  ],
];

const PURCHASES: [
  daysAgo: number,
  time: `${number}:${number}`,
  merchant: string,
  amount: string,
][] = [
  [36, '17:45', 'Lidl', '52.18 EUR'],
  [22, '12:30', 'Runner’s Corner', '129.00 EUR'],
  [13, '18:10', 'Lidl', '38.64 EUR'],
  [6, '10:05', 'City Pool', '5.50 EUR'],
  [3, '13:20', 'Harbour Books', '9.99 GBP'],
  [2, '18:25', 'Lidl', '41.27 EUR'],
  [1, '12:50', 'Noodle House', '12.50 EUR'],
  [0, '08:35', 'Café Lume', '3.80 EUR'],
];

export async function addSamplePlans({ device, services, backThen }: Sampler) {
  for (const [place, [daysAgo, time, merchant, amount]] of PURCHASES.entries()) {
    await backThen(daysAgo, time, () =>
      services.spending.logPayment(
        { merchant, amount, card: 'Visa' },
        { noteId: `sample-purchase-${place}` },
      ),
    );
  }
  const now = device.clock.now();
  for (const [place, [daysAhead, hour, minute, title, type, repeat = 'none']] of plansFrom(
    now,
  ).entries()) {
    const dueAt = addDays(now, daysAhead).setHours(hour, minute, 0, 0);
    await backThen(1 + place * 3, '19:30', () =>
      services.calendar.add({ title, type, dueAt, repeat }, { noteId: `sample-plan-${place}` }),
    );
  }
}
