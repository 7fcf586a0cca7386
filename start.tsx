import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import { RootProviders } from "@/components/shell/RootProviders";
import type { Services } from "@/services/types";
import { createRootStore } from "@/store/rootStore";
import type { RootStore } from "@/store/types";

const routes = require.context("./app", true, /\.tsx$/);

export function start(services: Services): RootStore {
  void preventAutoHideAsync();
  const store = createRootStore(services);
  void store.getState().openDatabase();

  registerRootComponent(function App() {
    return (
      <RootProviders services={services} store={store}>
        <ExpoRoot context={routes} />
      </RootProviders>
    );
  });
  return store;
}
