import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';
import { DEFAULT_NOTIFICATIONS } from '../../../functions/domain/userSchema.js';
import { useAdapters } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useActions } from '../../hooks/useUser.js';
import { Banner } from '../base/Banner.js';
import { SectionLabel } from '../base/Layout.js';
import { ToggleRow } from '../form/ToggleRow.js';
import { SettingsGroup } from './SettingsGroup.js';

const TOGGLE_TEXTS = {
  delays: { title: 'Delays', subtitle: 'A flight is 15 minutes late or more' },
  gateChanges: { title: 'Gate changes', subtitle: 'A flight moves to another gate' },
  cancellations: { title: 'Cancellations', subtitle: 'A flight is called off' },
  checkInReminders: { title: 'Check-in reminders', subtitle: 'A day before your flight' },
  departureReminders: { title: 'Departure reminders', subtitle: 'Before your flight or train' },
};

function PermissionPrompt() {
  const { notifications, device } = useAdapters();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = () => notifications.getPermission().then(setPermission);
    readPermission();
    return device.subscribeToForeground(readPermission);
  }, [notifications, device]);

  const [requestPermission] = useAsyncAction(async () => {
    await notifications.register();
    setPermission(await notifications.getPermission());
  });

  if (!permission || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <Banner
      icon="notifications-off"
      text="Notifications are off"
      detail={
        isDenied ? 'Allow them in your phone’s settings.' : 'You’ll only see alerts in the app.'
      }
      actionLabel={isDenied ? 'Open settings' : 'Turn on'}
      onPress={isDenied ? () => openSettings() : requestPermission}
    />
  );
}

export function NotificationSection({ toggles }) {
  const { updateProfile } = useActions();
  const values = { ...DEFAULT_NOTIFICATIONS, ...toggles };
  const [saveToggle] = useAsyncAction((name, isOn) =>
    updateProfile({ notifications: { ...values, [name]: isOn } }),
  );

  return (
    <>
      <SectionLabel>Notifications</SectionLabel>
      <PermissionPrompt />
      <SettingsGroup>
        {Object.entries(TOGGLE_TEXTS).map(([name, texts]) => (
          <ToggleRow
            key={name}
            {...texts}
            value={values[name]}
            onChange={(isOn) => saveToggle(name, isOn)}
          />
        ))}
      </SettingsGroup>
    </>
  );
}
