import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app-root';
import { registerBackgroundTask } from '@/services/device/background-task';
import { createDeviceServices } from '@/services/device/device-services';
import { runBackgroundRefresh } from '@/store/lifecycle';

const services = createDeviceServices();

function DeviceApp(): ReactElement {
  return <App services={services} />;
}

// At module scope, because the OS runs the task without mounting the root component.
registerBackgroundTask(() => runBackgroundRefresh(services)).catch((error: unknown) => {
  console.error('Failed to register the background task; holidays will sync only while the app is open', error);
});
registerRootComponent(DeviceApp);
