import Wind from "lucide-react-native/icons/wind";
import { useState, type ReactNode } from "react";

import { BreathingScreen } from "@/components/breathing/BreathingScreen";
import { Button } from "@/components/ui/Button";
import { Heading } from "@/components/ui/Heading";
import { Column, Spacer } from "@/components/ui/Layout";
import { useSetting } from "@/hooks/useRootState";
import { t } from "@/i18n";

import { FlowScreen } from "./FlowScreen";

interface ProblemScreenProps {
  title: string;
  body: string;
  onRetry: () => void;
  children?: ReactNode;
}

/** Offers breathing and support without the router or the database, either of which may be the problem. */
export function ProblemScreen({ title, body, onRetry, children }: ProblemScreenProps) {
  const minutes = useSetting("breathingMinutes");
  const [isBreathing, setIsBreathing] = useState(false);

  const stopBreathing = () => setIsBreathing(false);
  if (isBreathing) return <BreathingScreen initialMinutes={minutes} onFinish={stopBreathing} onClose={stopBreathing} />;

  return (
    <FlowScreen hasGradient>
      <Spacer />
      <Heading title={title} body={body} isCentered />
      <Spacer />
      <Column>
        <Button label={t("common.breathe")} icon={Wind} onPress={() => setIsBreathing(true)} />
        <Button label={t("common.retry")} variant="secondary" onPress={onRetry} />
        {children}
      </Column>
    </FlowScreen>
  );
}
