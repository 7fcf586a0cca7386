import { useLocalSearchParams } from "expo-router";

import { UrgeFlowScreen } from "@/components/urge/UrgeFlowScreen";

export default function BreatheRoute() {
  // Each reminder tap has its own `tappedAt`, which restarts a flow that was left open.
  const { tappedAt } = useLocalSearchParams<{ tappedAt?: string }>();
  return <UrgeFlowScreen key={tappedAt} isStandalone />;
}
