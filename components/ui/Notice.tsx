import { useAnnouncement } from "@/hooks/useAnnouncement";
import { t } from "@/i18n";

import { Button } from "./Button";
import { Card } from "./Card";
import { Text } from "./Text";

/** An inline message about something that did not work. */
export function Notice({ message, onRetry }: { message: string; onRetry?: () => void }) {
  useAnnouncement(message);
  return (
    <Card isTinted>
      <Text>{message}</Text>
      {onRetry && <Button label={t("common.retry")} variant="secondary" onPress={onRetry} />}
    </Card>
  );
}
