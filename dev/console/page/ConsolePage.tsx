import {callConsoleApi, config} from './clients';
import {ErrorToast} from './components/ErrorToast';
import {usePolling} from './hooks/usePolling';
import {CustomerPanel} from './panels/CustomerPanel';
import {EmptyWorkspacePanel} from './panels/EmptyWorkspacePanel';
import {LiveCallsPanel} from './panels/LiveCallsPanel';
import {LoginsPanel} from './panels/LoginsPanel';
import {MailPanel} from './panels/MailPanel';
import {TrafficPanel} from './panels/TrafficPanel';
import {Phone} from './phone/Phone';

const CALL_POLL_INTERVAL_MS = 400;

const loadLiveCalls = () => callConsoleApi('listLiveCalls');

export function ConsolePage() {
  const calls = usePolling(loadLiveCalls, CALL_POLL_INTERVAL_MS) ?? [];
  return (
    <main className="page">
      <aside className="sidebar stack">
        <header className="brand row">
          <img src="/assets/logo.svg" alt="" />
          <div>
            <h1>
              Dialtide <span>console</span>
            </h1>
            <p className="caption">Sign in as Maya, choose Available, then call Support.</p>
          </div>
        </header>
        <CustomerPanel calls={calls} />
        <LiveCallsPanel calls={calls} />
        <TrafficPanel />
        <MailPanel />
        <EmptyWorkspacePanel />
        <LoginsPanel />
      </aside>
      <Phone name="Phone 1" previewUrl={config.urls.preview} />
      <Phone name="Phone 2" previewUrl={config.urls.secondPreview} />
      <ErrorToast />
    </main>
  );
}
