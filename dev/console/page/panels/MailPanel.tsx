import {openAuthLink, type AuthLink} from '@dev/mail/authLinks';
import {SECOND_MS} from '@domain';

import {callConsoleApi} from '../clients';
import {Button} from '../components/Button';
import {Composer} from '../components/Composer';
import {Panel} from '../components/Panel';
import {usePolling} from '../hooks/usePolling';

const loadInboxItems = () => callConsoleApi('listInboxItems');
const loadAuthLinks = () => callConsoleApi('listAuthLinks');

function AuthLinkItem({link}: {link: AuthLink}) {
  const isReset = link.requestType === 'PASSWORD_RESET';
  return (
    <li className="stack compact">
      <div className="row">
        <div className="grow">
          <h3>{isReset ? 'Reset your password' : 'Verify your email'}</h3>
          <p className="caption">To {link.email}</p>
        </div>
        {!isReset && <Button onClick={() => openAuthLink(link)}>Verify</Button>}
      </div>
      {isReset && (
        <Composer
          label="New password"
          submitLabel="Save password"
          submitIcon="check"
          onSubmit={newPassword => openAuthLink(link, {newPassword})}
        />
      )}
    </li>
  );
}

export function MailPanel() {
  const items = usePolling(loadInboxItems, SECOND_MS) ?? [];
  const links = usePolling(loadAuthLinks, SECOND_MS) ?? [];
  return (
    <Panel
      title="Mail"
      icon="email-outline"
      caption="Invitations, links and sign-in codes appear here.">
      {links.length + items.length > 0 && (
        <ul className="inbox">
          {links.map(link => (
            <AuthLinkItem key={link.oobLink} link={link} />
          ))}
          {items.map(({id, to, subject, text, sentAt}) => (
            <li key={id}>
              <h3>{subject}</h3>
              <p className="caption">
                To {to} · {new Date(sentAt).toLocaleTimeString()}
              </p>
              <p className="mail-text">{text}</p>
            </li>
          ))}
        </ul>
      )}
    </Panel>
  );
}
