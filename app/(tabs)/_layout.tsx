import { Tabs } from "expo-router/js-tabs";

import { DatabaseGate } from "@/components/shell/DatabaseGate";
import { TabBar } from "@/components/shell/TabBar";

export default function TabNavigator() {
  return (
    <DatabaseGate>
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />
    </DatabaseGate>
  );
}
