import { expect, it } from 'vitest';
import { entitlements, infoPlist, permissions } from './support/prebuilt';

it('asks for exact alarms and the calendar', () => {
  expect(permissions).toEqual(
    expect.arrayContaining(
      ['SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED', 'WRITE_CALENDAR'].map(
        (name) => `android.permission.${name}`,
      ),
    ),
  );
  expect(infoPlist.NSCalendarsFullAccessUsageDescription).toContain('mirroring');
});

it('leaves out push, background fetch and the Reminders app', () => {
  expect(entitlements).not.toHaveProperty('aps-environment');
  expect(infoPlist.UIBackgroundModes ?? []).not.toContain('fetch');
  expect(infoPlist).not.toHaveProperty('NSRemindersFullAccessUsageDescription');
});
