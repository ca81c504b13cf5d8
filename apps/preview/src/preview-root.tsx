import type { ComponentType, ReactElement } from 'react';

import { App } from '@/app-root';
import { useAppFonts } from '@/ui/use-app-fonts';

import { DesktopPreview } from './desktop/desktop-preview';
import { startDevice } from './device/start-device';
import { SystemBars } from './device/system-bars';
import { parseStartTime, removeStartTime } from './start-time';

const DESKTOP_MEDIA_QUERY = '(min-width: 760px) and (min-height: 480px)';

async function createContent(): Promise<ReactElement> {
  const initialUrl = window.location.href;
  const startTime = parseStartTime(initialUrl);
  // Without the parameter, a reload resumes the stored clock.
  window.history.replaceState(null, '', removeStartTime(initialUrl));

  const isDesktop = window.self === window.top && window.matchMedia(DESKTOP_MEDIA_QUERY).matches;
  if (isDesktop) return <DesktopPreview initialUrl={initialUrl} />;

  const { services, controls } = await startDevice(startTime);
  window.deviceControls = controls;
  return (
    <>
      <App services={services} />
      <SystemBars controls={controls} />
    </>
  );
}

/** A desktop window gets the control panel and an iframe of the same page. Any other window is the device. */
export async function createPreviewRoot(): Promise<ComponentType> {
  const content = await createContent().catch((error: unknown) => (
    <main className="start-error" role="alert">
      <h1>The preview can’t start</h1>
      <p>{error instanceof Error ? error.message : String(error)}</p>
    </main>
  ));
  return function PreviewRoot(): ReactElement {
    useAppFonts();
    return content;
  };
}
