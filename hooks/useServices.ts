import { ServicesContext, useRequiredContext } from "./contexts";

export function useServices() {
  return useRequiredContext(ServicesContext);
}
