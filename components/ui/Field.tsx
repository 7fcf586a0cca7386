import type { ReactNode } from "react";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface FieldProps {
  label: string;
  /** Shown opposite the label, such as a character count. */
  status?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Field({ label, status, hint, error, children }: FieldProps) {
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <Column gap="sm">
      <Row isSpread>
        <Text variant="bodyStrong">{label}</Text>
        {status ? (
          <Text variant="detail" color={error ? "danger" : "inkSoft"} isNumeric>
            {status}
          </Text>
        ) : null}
      </Row>
      {children}
      {message ? (
        <Text variant="detail" color={error ? "danger" : "inkSoft"}>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}
