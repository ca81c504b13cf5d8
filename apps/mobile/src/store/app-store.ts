import { atom, createStore } from 'jotai/vanilla';

import type { Services } from '@/services/services';

export type AppStore = ReturnType<typeof createStore>;

const assignedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom((get) => {
  const services = get(assignedServicesAtom);
  if (services === null) throw new Error('The jotai store has no services; create it with getAppStore(services)');
  return services;
});

const storesByServices = new WeakMap<Services, AppStore>();

/** Returns the one store of `services`. The screens and the background task share it, so neither sees stale data. */
export function getAppStore(services: Services): AppStore {
  let store = storesByServices.get(services);
  if (store === undefined) {
    store = createStore();
    store.set(assignedServicesAtom, services);
    storesByServices.set(services, store);
  }
  return store;
}
