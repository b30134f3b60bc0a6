import { toLocalDate } from '@all-one/domain/dates';
import { useState, type ReactNode } from 'react';
import { HEALTH_PRIVACY_URL } from '../../apps/mobile/src/features/steps/health-privacy-link';
import type { BrowserServices } from './create-browser-services';
import './device-controls.css';
import { NotificationControls } from './notification-controls';
import { WidgetControls } from './widget-controls';

interface StateSelectProps<State> {
  label: string;
  states: readonly State[];
  initialState: State;
  onChange: (state: State) => void;
}

function StateSelect<State extends string>({
  label,
  states,
  initialState,
  onChange,
}: StateSelectProps<State>): ReactNode {
  return (
    <select
      aria-label={label}
      defaultValue={initialState}
      onChange={({ target }) => onChange(states[target.selectedIndex] ?? initialState)}
    >
      {states.map((state) => (
        <option key={state}>{state}</option>
      ))}
    </select>
  );
}

function ControlPanel({ services }: { services: BrowserServices }): ReactNode {
  const { pedometer, healthConnect, notifications, homeWidget, deviceLock, links, isForeground } =
    services;

  // On a phone, the user leaves the app to change a permission, and the app rereads it on return.
  function changeSystemSetting<Service extends object>(
    service: Service,
    setting: Partial<Service>,
  ): void {
    isForeground.setState(false);
    Object.assign(service, setting);
    isForeground.setState(true);
  }

  return (
    <>
      <fieldset>
        <legend>Step sensor</legend>
        <StateSelect
          label="Motion permission"
          states={['undetermined', 'granted', 'denied', 'no_sensor']}
          initialState={pedometer.permission}
          onChange={(permission) => changeSystemSetting(pedometer, { permission })}
        />
        <button onClick={() => pedometer.emitSteps(500)}>Walk 500 steps</button>
      </fieldset>
      <fieldset>
        <legend>Health Connect</legend>
        <StateSelect
          label="Health Connect access"
          states={['granted', 'denied', 'update_required', 'unavailable']}
          initialState={healthConnect.access}
          onChange={(access) => changeSystemSetting(healthConnect, { access })}
        />
        <label>
          Steps today (read once a minute)
          <input
            type="number"
            min={0}
            onChange={({ target }) =>
              healthConnect.stepCountsByDate.set(toLocalDate(new Date()), Number(target.value))
            }
          />
        </label>
        <button onClick={() => links.emitUrl(HEALTH_PRIVACY_URL)}>Open its privacy link</button>
      </fieldset>
      <fieldset>
        <legend>Notifications</legend>
        <StateSelect
          label="Notification permission"
          states={['undetermined', 'granted', 'denied']}
          initialState={notifications.permission}
          onChange={(permission) => changeSystemSetting(notifications, { permission })}
        />
        <NotificationControls notifications={notifications} />
      </fieldset>
      <fieldset>
        <legend>Widget</legend>
        <WidgetControls homeWidget={homeWidget} />
      </fieldset>
      <fieldset>
        <legend>App lock</legend>
        <StateSelect
          label="Authentication result"
          states={['success', 'failed', 'no_screen_lock']}
          initialState={deviceLock.promptResult}
          onChange={(promptResult) => changeSystemSetting(deviceLock, { promptResult })}
        />
      </fieldset>
    </>
  );
}

/** Manual controls for the fake hardware. */
export function DeviceControls({ services }: { services: BrowserServices }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details
      className="device-controls"
      onToggle={({ currentTarget }) => setIsOpen(currentTarget.open)}
    >
      <summary>Device</summary>
      {isOpen && <ControlPanel services={services} />}
    </details>
  );
}
