import type { FakeNotifications } from '../../fakes/push';
import { useObservable } from './controls';

export function NotificationList({ notifications }: { notifications: FakeNotifications }) {
  const shownNotifications = useObservable(notifications.shownNotifications);
  return (
    <>
      <h2>Notifications</h2>
      {shownNotifications.length === 0 && <small>Order updates appear here once the app has the permission.</small>}
      {shownNotifications.map((notification, index) => (
        <button
          key={shownNotifications.length - index}
          className="notification"
          onClick={() => notifications.tapNotification(notification)}
        >
          {notification.title}
          <small>{notification.body}</small>
        </button>
      ))}
    </>
  );
}
