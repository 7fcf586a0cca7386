import { useStore } from "zustand";

import type { Settings } from "@/domain/settings";
import {
  selectCurrency,
  selectGoal,
  selectIsPremium,
  selectLatestSlip,
  selectNeedsOnboarding,
  selectShownGoal,
} from "@/store/selectors";
import type { RootState } from "@/store/types";

import { RootStoreContext, useRequiredContext } from "./contexts";

type Actions = {
  [Key in keyof RootState as RootState[Key] extends (...args: never[]) => unknown ? Key : never]: RootState[Key];
};

export const useRootStore = () => useRequiredContext(RootStoreContext);

export function useRootState<Selection>(selector: (state: RootState) => Selection): Selection {
  return useStore(useRootStore(), selector);
}

/** Actions never change, so this hook does not subscribe. */
export const useActions = (): Actions => useRootStore().getState();

export const useSetting = <Key extends keyof Settings>(key: Key) => useRootState((state) => state.settings[key]);
export const useLocale = () => useRootState((state) => state.locale);
export const useCurrency = () => useRootState(selectCurrency);
export const useGoals = () => useRootState((state) => state.goals);
export const useGoal = (goalId: string | null) => useRootState((state) => selectGoal(state, goalId));
export const useShownGoal = () => useRootState(selectShownGoal);
export const useLatestSlip = (goalId: string | undefined) => useRootState((state) => selectLatestSlip(state, goalId));
export const useIsPremium = () => useRootState(selectIsPremium);
export const useNeedsOnboarding = () => useRootState(selectNeedsOnboarding);
