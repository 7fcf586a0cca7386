import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useState } from "react";

import { SupportSheet } from "@/components/support/SupportSheet";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { Screen, type ScreenProps } from "@/components/ui/Screen";
import { StepTransition } from "@/components/ui/StepTransition";
import { t } from "@/i18n";

import { NavigationButton } from "./NavigationButton";

interface FlowScreenProps extends Pick<ScreenProps, "children" | "footer" | "hasGradient"> {
  onClose?: () => void;
  onBack?: () => void;
  onOpenSupport?: () => void;
}

/** The frame of every step of the urge flow, with support one tap away. */
export function FlowScreen({ onClose, onBack, onOpenSupport, ...props }: FlowScreenProps) {
  const [isSupportOpen, setIsSupportOpen] = useState(false);

  function openSupport(): void {
    onOpenSupport?.();
    setIsSupportOpen(true);
  }

  const header = (
    <Row isSpread>
      <Row gap="md">
        {onClose && <NavigationButton action="close" onPress={onClose} />}
        {onBack && <NavigationButton action="back" onPress={onBack} />}
      </Row>
      <Button label={t("support.open")} icon={LifeBuoy} variant="link" size="small" onPress={openSupport} />
    </Row>
  );

  return (
    <StepTransition>
      <Screen header={header} {...props} />
      {isSupportOpen && <SupportSheet onClose={() => setIsSupportOpen(false)} />}
    </StepTransition>
  );
}
