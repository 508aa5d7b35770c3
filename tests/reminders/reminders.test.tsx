import { act, screen } from '@testing-library/react-native';
import { lightFormat } from 'date-fns';
import { delay } from 'es-toolkit';

import { getPreferences, preferencesStore } from '@/preferences/hooks/usePreferences';

import { advanceTime, createLearnerServices, launchApp, pressButton, pressElement } from '../support/app';
import { returnToForeground } from '../support/foreground';
import { getAnswerButton, getQuestion } from '../support/questions';
import { isSwitchOn, setSwitch } from '../support/switches';
import { createTestServices } from '../support/testServices';

type TestServices = ReturnType<typeof createTestServices>;

const HINT_NAME = /^Mitteilungen sind aus/;

function getNextReminder({ reminders }: TestServices): string | undefined {
  const reminder = reminders.schedule.reminders.at(0);
  return reminder && lightFormat(reminder.date, 'yyyy-MM-dd HH:mm');
}

function createRemindedServices(answeredCount = 0): TestServices {
  return createLearnerServices({
    preferences: { reminderEnabled: true, reminderTime: '19:30', dailyGoal: 5 },
    progress: { dailyLogs: { '2027-03-10': { answeredCount, freeAnsweredCount: answeredCount } } },
  });
}

describe('onboarding', () => {
  async function openReminderStep(services: TestServices): Promise<void> {
    await launchApp('/', services);
    for (const label of ['Los geht’s', 'Weiter', 'Weiter', 'Noch kein Termin']) await pressButton(label);
  }

  it('schedules the chosen time', async () => {
    const services = createTestServices();
    await openReminderStep(services);
    await pressButton('Stunde erhöhen');
    await pressButton('Minute erhöhen');
    await pressButton('Erinnere mich');

    expect(getNextReminder(services)).toBe('2027-03-10 19:05');
    expect(screen.getByText('Moin!')).toBeVisible();
  });

  it('requests no permission when the learner declines', async () => {
    const services = createTestServices();
    const requestPermission = jest.spyOn(services.reminders, 'requestPermission');
    await openReminderStep(services);
    await pressButton('Nicht jetzt');

    expect(requestPermission).not.toHaveBeenCalled();
    expect(screen.getByText('Moin!')).toBeVisible();
  });

  it('shows the hint when permission is denied', async () => {
    const services = createTestServices();
    services.reminders.state.deniesNotifications = true;
    await openReminderStep(services);
    await pressButton('Erinnere mich');

    expect(screen.getByRole('button', { name: HINT_NAME })).toBeVisible();
  });
});

describe('permission', () => {
  async function enableWithoutPermission(): Promise<TestServices> {
    const services = await launchApp('/settings');
    services.reminders.state.deniesNotifications = true;
    await setSwitch('Erinnerung', true);
    return services;
  }

  it('acceptance check 11: turns the switch off with a hint when it is denied', async () => {
    await enableWithoutPermission();

    expect(isSwitchOn('Erinnerung')).toBe(false);
    expect(screen.getByRole('button', { name: HINT_NAME })).toBeVisible();
  });

  it('links the hint to the system settings', async () => {
    const { reminders } = await enableWithoutPermission();
    const openSystemSettings = jest.spyOn(reminders, 'openSystemSettings').mockResolvedValue();
    await pressButton(HINT_NAME);

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('turns the reminder on when the learner returns with permission', async () => {
    const services = await enableWithoutPermission();
    services.reminders.state.deniesNotifications = false;
    await returnToForeground();

    expect(getNextReminder(services)).toBe('2027-03-10 18:00');
  });

  it('leaves the preferences unchanged when it is still granted on return to the foreground', async () => {
    await launchApp('/', createRemindedServices());
    const preferences = getPreferences();
    await returnToForeground();

    expect(getPreferences()).toBe(preferences);
  });

  it('stores the reminder as off and keeps its time when it is revoked', async () => {
    const services = await launchApp('/', createRemindedServices());
    services.reminders.state.deniesNotifications = true;
    await returnToForeground();
    await advanceTime(10);

    expect(services.storage.readStore(preferencesStore)).toMatchObject({
      reminderEnabled: false,
      reminderTime: '19:30',
    });
  });
});

describe('schedule', () => {
  it('skips today as soon as the goal is reached', async () => {
    const services = await launchApp('/practice?ids=B-1', createRemindedServices(4));
    expect(getNextReminder(services)).toBe('2027-03-10 19:30');

    await pressElement(getAnswerButton(getQuestion('B-1'), 0));

    expect(getNextReminder(services)).toBe('2027-03-11 19:30');
  });

  it('is not rewritten by an answer below the goal', async () => {
    const { reminders } = await launchApp('/practice?ids=B-1', createRemindedServices());
    const replaceSchedule = jest.spyOn(reminders, 'replaceSchedule');
    await pressElement(getAnswerButton(getQuestion('B-1'), 0));

    expect(replaceSchedule).not.toHaveBeenCalled();
  });

  it('includes today again when the goal is raised', async () => {
    const services = await launchApp('/settings', createRemindedServices(5));
    await pressButton('Tagesziel erhöhen');

    expect(getNextReminder(services)).toBe('2027-03-10 19:30');
  });

  it('follows a new time', async () => {
    const services = await launchApp('/settings', createRemindedServices());
    await pressButton('Uhrzeit, 19:30 Uhr');
    await pressButton('Stunde verringern');

    expect(getNextReminder(services)).toBe('2027-03-10 18:30');
  });

  it('is replaced once for all changes during a running replacement', async () => {
    const { reminders } = await launchApp('/settings', createRemindedServices());
    const replaceSchedule = jest.spyOn(reminders, 'replaceSchedule').mockImplementationOnce(() => delay(5000));
    await pressButton('Uhrzeit, 19:30 Uhr');
    for (let tapCount = 0; tapCount < 4; tapCount++) await pressButton('Stunde verringern');
    await advanceTime(5000);

    expect(replaceSchedule.mock.calls.map(([[{ date }]]) => lightFormat(date, 'HH:mm'))).toEqual(['18:30', '15:30']);
  });

  it('is empty after the reminder is turned off', async () => {
    const { reminders } = await launchApp('/settings', createRemindedServices());
    await setSwitch('Erinnerung', false);

    expect(reminders.schedule.reminders).toEqual([]);
  });

  it('reports a scheduling failure', async () => {
    const { reminders } = await launchApp('/settings');
    jest.spyOn(reminders, 'replaceSchedule').mockRejectedValue(new Error('Simulated failure'));
    await setSwitch('Erinnerung', true);

    expect(screen.getByText(/Die Erinnerung ließ sich nicht einrichten/)).toBeVisible();
  });
});

describe('notification tap', () => {
  it('opens practice in the running app', async () => {
    const { reminders } = await launchApp();
    await act(async () => reminders.simulateTap());

    expect(screen).toHavePathname('/practice');
  });

  it('opens practice when it launches the app', async () => {
    const services = createLearnerServices();
    services.reminders.simulateTap();
    await launchApp('/', services);

    expect(screen).toHavePathname('/practice');
  });
});
