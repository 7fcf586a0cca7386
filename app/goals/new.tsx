import { GuidedStart } from "@/components/welcome/GuidedStart";
import { useCloseScreen } from "@/hooks/useCloseScreen";

export default function NewGoalRoute() {
  return <GuidedStart onClose={useCloseScreen()} />;
}
