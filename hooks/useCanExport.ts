import { useIsPremium } from "./useRootState";
import { useServices } from "./useServices";

/** Export is premium, except in a build that cannot sell, where the history could otherwise never leave the phone. */
export function useCanExport(): boolean {
  const { billing, getPurchaseApi } = useServices();
  return useIsPremium() || !billing || !getPurchaseApi;
}
