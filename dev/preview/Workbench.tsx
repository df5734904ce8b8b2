import { useEffect, useRef, useState } from 'react';
import { SAMPLE_LOGIN } from '../sample-login';
import type { PanelState } from '../server/preview-server';
import type { PreviewHandle } from './preview-handle';

const POLL_INTERVAL_MS = 700;

function usePanelState(): PanelState {
  const [state, setState] = useState<PanelState>({
    triggers: [],
    requestCount: 0,
    requests: [],
    agent: { pairingCode: '', fingerprint: '', triggers: [], commands: [] },
  });
  useEffect(() => {
    const fetchState = async () =>
      setState((await (await fetch('/control/state')).json()) as PanelState);
    const timer = setInterval(() => void fetchState(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return state;
}

function runServerTrigger(label: string): Promise<Response> {
  return fetch(`/control/triggers/${encodeURIComponent(label)}`, { method: 'POST' });
}

function TriggerButtons({
  labels,
  onTrigger,
}: {
  labels: string[];
  onTrigger: (label: string) => Promise<unknown>;
}) {
  return labels.map(label => (
    <button key={label} onClick={() => void onTrigger(label)}>
      {label}
    </button>
  ));
}

function LogSection({ title, lines }: { title: string; lines: string[] }) {
  return (
    <section>
      <h2>{title}</h2>
      <pre>{lines.toReversed().join('\n') || 'Nothing yet'}</pre>
    </section>
  );
}

/** The app in a phone-sized frame, and beside it the control panel of the fakes. */
export function Workbench({ query }: { query: URLSearchParams }) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PreviewHandle>();
  const { agent, ...router } = usePanelState();
  const activities = phone?.platform.activity.entries.getState() ?? [];

  async function runPhoneTrigger(label: string) {
    try {
      await phone?.triggers[label]?.();
    } catch (error) {
      phone?.platform.activity.recordActivity('trigger failed', (error as Error).message);
    }
  }

  async function resetPreview() {
    frameRef.current?.remove();
    await fetch('/control/reset', { method: 'POST' });
    localStorage.clear();
    window.location.reload();
  }

  return (
    <div className="workbench">
      <iframe
        ref={frameRef}
        className="phone"
        title="Boxline"
        src={`/?framed&${query}`}
        onLoad={() => void frameRef.current?.contentWindow?.preview.then(setPhone)}
      />
      <aside className="panel">
        <section>
          <h2>Boxline preview</h2>
          <p>
            Test login: <code>{SAMPLE_LOGIN.username}</code> / <code>{SAMPLE_LOGIN.password}</code>
          </p>
          <p>
            The fake router is <code>fritz.box</code>. An older model answers at{' '}
            <code>192.168.178.2</code>, and a newer one at <code>192.168.178.3</code>.
          </p>
          <TriggerButtons labels={Object.keys(phone?.triggers ?? {})} onTrigger={runPhoneTrigger} />
          <TriggerButtons labels={['Reset everything']} onTrigger={resetPreview} />
        </section>
        <section>
          <h2>Fake router</h2>
          <TriggerButtons labels={router.triggers} onTrigger={runServerTrigger} />
        </section>
        <section>
          <h2>Fake agent on the Study PC</h2>
          <p>
            Pairing code: <code>{agent.pairingCode}</code>
          </p>
          <TriggerButtons labels={agent.triggers} onTrigger={runServerTrigger} />
          <pre>{`Fingerprint:\n${agent.fingerprint.replace(/.{48}/, '$&\n')}`}</pre>
        </section>
        <LogSection title="Commands that the agent recorded" lines={agent.commands} />
        <LogSection
          title="What the phone did"
          lines={activities.map(({ kind, text }) => `${kind}: ${text}`)}
        />
        <LogSection title={`Router requests (${router.requestCount})`} lines={router.requests} />
      </aside>
    </div>
  );
}
