import { DEVICE_PROFILES, type DeviceName } from '../devices';
import { ConditionControls } from './ConditionControls';
import { DemoLogin } from './DemoLogin';
import { DeviceFrame } from './DeviceFrame';
import { ServerFaultControls } from './ServerFaultControls';
import { SystemActionLog } from './SystemActionLog';

export function PreviewPage() {
  const deviceName = (new URLSearchParams(location.search).get('device') ??
    'phone') as DeviceName;
  return (
    <>
      <aside>
        <h1>Pelmet</h1>
        <p>Development preview</p>
        <h2>Device</h2>
        <nav>
          {Object.entries(DEVICE_PROFILES).map(
            ([name, { label, viewport }]) => (
              <a
                key={name}
                href={`?device=${name}`}
                aria-current={name === deviceName}
              >
                {label}
                <small>
                  {viewport.width} × {viewport.height}
                </small>
              </a>
            ),
          )}
        </nav>
        <DemoLogin />
        <ConditionControls />
        <ServerFaultControls />
        <SystemActionLog />
      </aside>
      <DeviceFrame deviceName={deviceName} />
    </>
  );
}
