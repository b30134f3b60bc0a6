import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FakeNotifications } from '../fakes/fake-notifications';

export function NotificationControls({
  notifications,
}: {
  notifications: FakeNotifications;
}): ReactNode {
  const deliveredNotifications = useStore(notifications.deliveredNotifications);

  function deliverNextNotification(): void {
    const [notification] = notifications.listPendingNotifications();
    if (notification) notifications.deliverNotification(notification);
  }

  return (
    <>
      <button onClick={deliverNextNotification}>Deliver the next one now</button>
      {deliveredNotifications.slice(-3).map((notification, index) => (
        <output key={index}>
          {notification.triggerTime.toLocaleTimeString()} <b>{notification.title}</b>{' '}
          {notification.body}{' '}
          {[{ id: null, label: 'Open' }, ...(notification.actions ?? [])].map(({ id, label }) => (
            <button key={label} onClick={() => notifications.emitResponse(notification, id)}>
              {label}
            </button>
          ))}
        </output>
      ))}
    </>
  );
}
