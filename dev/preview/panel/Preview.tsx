import { useState } from 'react';
import type { FakeServices } from '../../fakes/createFakeServices';
import { createObservable } from '../../fakes/observable';
import { Checkbox, useObservable } from './controls';
import { DeviceControls } from './DeviceControls';
import { Inbox } from './Inbox';
import { NotificationList } from './NotificationList';

const isDarkMode = createObservable(false);

/** The app runs in a frame, so that its window has a phone's size and its own color scheme. */
export function Preview() {
  const [services, setServices] = useState<FakeServices>();
  const frameStyle = { colorScheme: useObservable(isDarkMode) ? 'dark' : 'light' };
  return (
    <main>
      <iframe
        title="Phone"
        src="/phone.html"
        style={frameStyle}
        onLoad={event => setServices(event.currentTarget.contentWindow?.services)}
      />
      <aside>
        <Inbox />
        <h2>Phone</h2>
        <Checkbox label="Dark mode" value={isDarkMode} />
        {services && <DeviceControls services={services} />}
        {services && <NotificationList notifications={services.notifications} />}
      </aside>
    </main>
  );
}
