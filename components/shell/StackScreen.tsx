import { Heading } from "@/components/ui/Heading";
import { Screen, type ScreenProps } from "@/components/ui/Screen";
import { useCloseScreen } from "@/hooks/useCloseScreen";

import { NavigationButton } from "./NavigationButton";

interface StackScreenProps extends Pick<ScreenProps, "children" | "footer" | "hasGradient"> {
  title: string;
  body?: string;
}

export function StackScreen({ title, body, children, ...props }: StackScreenProps) {
  const closeScreen = useCloseScreen();
  return (
    <Screen header={<NavigationButton action="back" onPress={closeScreen} />} {...props}>
      <Heading title={title} body={body} />
      {children}
    </Screen>
  );
}
