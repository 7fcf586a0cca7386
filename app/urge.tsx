import { useLocalSearchParams } from "expo-router";

import { UrgeFlowScreen } from "@/components/urge/UrgeFlowScreen";

export default function UrgeRoute() {
  const { cravingId } = useLocalSearchParams<{ cravingId?: string }>();
  return <UrgeFlowScreen resumedCravingId={cravingId} />;
}
