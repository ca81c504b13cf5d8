import type { PreviewState } from '../support/state-catalogue';

export const states: PreviewState[] = [
  { name: 'app-unknown-route', enter: (preview) => preview.openRoute('/no-such-screen') },
  { name: 'app-database-failure', enter: (preview) => preview.openRoute('/', { faults: { database: 'allQueries' } }) },
  {
    name: 'app-scheduler-failure',
    enter: (preview) => preview.openRoute('/', { alarms: [{ label: 'Work' }], faults: { scheduler: 'replacePlans' } }),
  },
];
