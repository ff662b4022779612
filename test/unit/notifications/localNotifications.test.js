import { createMemoryNotifications } from '../../../dev/app/memoryNotifications.js';
import { notifyNewAlerts, scheduleReminders } from '../../../src/services/localNotifications.js';
import { createUserCache } from '../../../src/services/persistence.js';
import { createMemoryStorage } from '../../support/fakeDevice.js';

const NOW = '2027-05-03T06:00:00.000Z';

const buildAlert = (id, fields) => ({ id, title: id, createdAt: NOW, readAt: null, ...fields });

/** A user whose empty backlog has been seen. */
async function createNotifier(permission = 'granted') {
  const cache = createUserCache(createMemoryStorage(), 'ana');
  const notifications = createMemoryNotifications({ permission });
  const deliverAlerts = (alerts) => notifyNewAlerts({ cache, notifications, alerts, now: NOW });
  await deliverAlerts([]);
  return {
    notifications,
    deliverAlerts,
    listShownIds: () => notifications.shown.map(({ id }) => id),
  };
}

test('the open app and the background task delivering at once raise one notification', async () => {
  const { deliverAlerts, listShownIds } = await createNotifier();

  await Promise.all([deliverAlerts([buildAlert('delay')]), deliverAlerts([buildAlert('delay')])]);

  expect(listShownIds()).toEqual(['delay']);
});

test('an older cached list does not make a raised alert new again', async () => {
  const { deliverAlerts, listShownIds } = await createNotifier();

  await deliverAlerts([buildAlert('delay')]);
  await deliverAlerts([]);
  await deliverAlerts([buildAlert('delay')]);

  expect(listShownIds()).toEqual(['delay']);
});

test('an alert that was read elsewhere or is more than a day old is not raised', async () => {
  const { deliverAlerts, listShownIds } = await createNotifier();

  await deliverAlerts([
    buildAlert('read', { readAt: NOW }),
    buildAlert('old', { createdAt: '2027-05-02T05:00:00.000Z' }),
    buildAlert('recent'),
  ]);

  expect(listShownIds()).toEqual(['recent']);
});

test('granting permission does not raise the alerts that arrived without it', async () => {
  const { notifications, deliverAlerts, listShownIds } = await createNotifier('undetermined');
  await deliverAlerts([buildAlert('before')]);

  await notifications.register();
  await deliverAlerts([buildAlert('before'), buildAlert('after')]);

  expect(listShownIds()).toEqual(['after']);
});

test('without permission, nothing is scheduled and no background check starts', async () => {
  const { notifications } = await createNotifier('denied');
  const reminders = [{ id: 'departure', fireAt: '2027-05-04T06:00:00.000Z' }];

  await scheduleReminders({ notifications, reminders, now: NOW });

  expect(await notifications.listScheduled()).toEqual([]);
  expect(notifications.isBackgroundCheckActive).toBe(false);
});
