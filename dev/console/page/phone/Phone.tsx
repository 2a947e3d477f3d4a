import {TEST_LOGINS, TEST_PASSWORD} from '@dev/seed/testLogins';

import {DeviceControls} from './DeviceControls';
import {StatusBar} from './StatusBar';
import {usePreview} from './usePreview';

const FRAME_PERMISSIONS = [
  'autoplay',
  'clipboard-read',
  'clipboard-write',
  'microphone',
  'publickey-credentials-create',
  'publickey-credentials-get',
].join('; ');

export function Phone({name, previewUrl}: {name: string; previewUrl: string}) {
  const {frameRef, state, accountEmail, sendCommand} = usePreview(previewUrl);
  const currentLogin = TEST_LOGINS.find(({email}) => email === accountEmail);
  return (
    <section className="phone stack compact" aria-label={name}>
      <div className="phone-toolbar row">
        <select
          className="grow"
          aria-label="Sign in as"
          value={currentLogin?.email ?? ''}
          disabled={!state || state.isAirplaneMode}
          onChange={event =>
            sendCommand({type: 'signIn', email: event.target.value, password: TEST_PASSWORD})
          }>
          <option value="" hidden>
            Sign in as…
          </option>
          {TEST_LOGINS.map(login => (
            <option key={login.id} value={login.email}>
              {login.name} · {login.description}
            </option>
          ))}
        </select>
        {state && <DeviceControls state={state} sendCommand={sendCommand} />}
      </div>
      <div className="phone-frame">
        {state && <StatusBar phoneName={name} state={state} sendCommand={sendCommand} />}
        <iframe ref={frameRef} title={name} src={previewUrl} allow={FRAME_PERMISSIONS} />
      </div>
    </section>
  );
}
