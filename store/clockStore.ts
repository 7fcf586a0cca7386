import { createStore } from "zustand";

/** A store of its own, so that a tick re-renders only the components that show time. */
export const clockStore = createStore(() => ({ now: Date.now() }));

export function tickClock(): void {
  clockStore.setState({ now: Date.now() });
}
