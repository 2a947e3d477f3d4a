import {TEST_LOGINS, TEST_PASSWORD} from '@dev/seed/testLogins';

import {Panel} from '../components/Panel';

export function LoginsPanel() {
  return (
    <Panel title="Logins" icon="key-outline" caption={`Password: ${TEST_PASSWORD}`}>
      <dl className="logins">
        {TEST_LOGINS.map(({email, description}) => (
          <div key={email}>
            <dt>{email}</dt>
            <dd className="caption">{description}</dd>
          </div>
        ))}
      </dl>
    </Panel>
  );
}
