export { RootLayout as default } from '@/shell/root-layout';
export { RouteErrorBoundary as ErrorBoundary } from '@/shell/route-error-boundary';

// A deep link opens its screen above the tabs.
export const unstable_settings = { anchor: '(tabs)' };
