import type { ReactNode } from "react";

import { Row } from "@/components/ui/Layout";
import { Screen, type ScreenProps } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";

import { BreatheButton } from "./BreatheButton";

/** `title` is a string, or a control that takes the title's place. */
export function TabScreen({ title, ...props }: Omit<ScreenProps, "header"> & { title: ReactNode }) {
  const header = (
    <Row isSpread>
      {typeof title === "string" ? <TabTitle title={title} /> : title}
      <BreatheButton />
    </Row>
  );
  return <Screen isTab header={header} {...props} />;
}

export function TabTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant="headline" numberOfLines={2}>
      {title}
    </Text>
  );
}
