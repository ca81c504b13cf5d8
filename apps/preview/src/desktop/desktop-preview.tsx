import './desktop.css';

import { useCallback, useRef, type ReactElement } from 'react';

import { usePolledValue } from '../use-polled-value';
import { ControlPanel } from './control-panel';

/** The iframe gives the app a phone-sized window, which modals, dimensions and routing all depend on. */
export function DesktopPreview({ initialUrl }: { initialUrl: string }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  const readDevice = useCallback(async () => {
    const controls = frameRef.current?.contentWindow?.deviceControls;
    return controls ? { controls, status: await controls.getStatus() } : null;
  }, []);
  const device = usePolledValue(readDevice);

  return (
    <main className="desktop">
      <div className="phone">
        <iframe ref={frameRef} title="Workday Alarm Clock" src={initialUrl} allow="autoplay" />
      </div>
      <aside className="control-panel" aria-label="Preview controls">
        <header>
          <h1>Workday Alarm Clock</h1>
          <p>The real app on a simulated phone.</p>
        </header>
        {device && <ControlPanel controls={device.controls} status={device.status} />}
      </aside>
    </main>
  );
}
