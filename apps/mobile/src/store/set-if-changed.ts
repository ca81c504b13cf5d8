import isEqual from 'fast-deep-equal';
import type { PrimitiveAtom } from 'jotai/vanilla';

import type { AppStore } from './app-store';

/** Keeps the current object when `value` is deeply equal to it, so that nothing recomputes or re-renders. */
export function setIfChanged<Value>(store: AppStore, targetAtom: PrimitiveAtom<Value>, value: Value): void {
  if (!isEqual(store.get(targetAtom), value)) store.set(targetAtom, value);
}
