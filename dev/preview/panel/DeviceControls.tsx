import type { PermissionStatus } from '../../../src/services/permissions';
import { AR_TRACKING_STATES } from '../../fakes/ar';
import type { FakeServices } from '../../fakes/createFakeServices';
import { BillingControls } from './BillingControls';
import { Checkbox, Select } from './controls';

const PERMISSION_STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied'];

export function DeviceControls({ services }: { services: FakeServices }) {
  return (
    <>
      <Checkbox label="Network" value={services.network.isConnected} />
      <Checkbox label="Storage is full" value={services.storage.isFull} />
      <Checkbox label="Speech recognizer" value={services.speech.hasRecognizer} />
      <Checkbox label="AR support" value={services.ar.isSupported} />
      <Select label="AR tracking" options={AR_TRACKING_STATES} value={services.ar.trackingState} />

      <h2>Permissions</h2>
      {Object.entries(services.permissions.statuses).map(([name, status]) => (
        <Select key={name} label={name} options={PERMISSION_STATUSES} value={status} />
      ))}

      <BillingControls billing={services.billing} />
    </>
  );
}
