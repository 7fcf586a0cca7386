import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";

import { ColorSchemeContext, RootStoreContext, ServicesContext } from "@/hooks/contexts";
import type { Services } from "@/services/types";
import type { RootStore } from "@/store/types";

interface RootProvidersProps {
  services: Services;
  store: RootStore;
  children: ReactNode;
}

export function RootProviders({ services, store, children }: RootProvidersProps) {
  const appearance = useStore(store, (state) => state.settings.appearance);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  useEffect(() => services.display.setAppearance(appearance), [appearance, services]);

  return (
    <ServicesContext value={services}>
      <RootStoreContext value={store}>
        <ColorSchemeContext value={appearance === "system" ? systemScheme : appearance}>{children}</ColorSchemeContext>
      </RootStoreContext>
    </ServicesContext>
  );
}
