import type { AlarmScheduler } from '@/services/alarm-scheduler';

export type Faults = {
  /** `pending` never responds; `serverError` responds with 503 and `notFound` with 404. */
  network: 'offline' | 'pending' | 'serverError' | 'notFound' | null;
  database: 'writes' | 'allQueries' | null;
  /** `allCalls` covers every asynchronous member. */
  scheduler: 'replacePlans' | 'allCalls' | null;
};

/** Returns a `fetch` that applies the value of `faults.network` at the time of each call. */
export function createFaultyFetch(faults: Faults): typeof fetch {
  return async (input, init) => {
    switch (faults.network) {
      case null:
        return fetch(input, init);
      case 'offline':
        throw new TypeError('Simulated network fault: offline');
      case 'serverError':
        return new Response(null, { status: 503 });
      case 'notFound':
        return new Response(null, { status: 404 });
      case 'pending':
        return new Promise<Response>((_resolve, reject) => {
          init?.signal?.addEventListener('abort', () => reject(init.signal?.reason));
        });
    }
  };
}

/** Returns a view of `scheduler` that applies the value of `faults.scheduler` at the time of each call. */
export function createFaultyScheduler(scheduler: AlarmScheduler, faults: Faults): AlarmScheduler {
  return new Proxy(scheduler, {
    get(target, name: keyof AlarmScheduler): unknown {
      const member = target[name];
      if (typeof member !== 'function') return member;

      const isFailing = faults.scheduler === name || (faults.scheduler === 'allCalls' && name !== 'addChangeListener');
      return isFailing ? () => Promise.reject(new Error(`Simulated scheduler fault: ${name}`)) : member.bind(target);
    },
  });
}
