import { UrgeFlowScreen } from "@/components/urge/UrgeFlowScreen";

export default function BreatheRoute() {
  return <UrgeFlowScreen isStandalone />;
}
