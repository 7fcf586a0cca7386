import { Card } from "@/components/ui/Card";
import { Meter } from "@/components/ui/Meter";
import { Text } from "@/components/ui/Text";

export function TaskProgress({ label, fraction }: { label: string; fraction: number }) {
  return (
    <Card>
      <Text variant="bodyStrong">{label}</Text>
      <Meter label={label} fraction={fraction} />
    </Card>
  );
}
