import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/Heading";
import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";

export function SettingsSection({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <SectionHeading title={title} />
      <ListCard>{children}</ListCard>
      {note ? (
        <Text variant="detail" color="inkSoft">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
