import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/spacing";

import { IconTile, type IconSource } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  body?: string;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: EmptyStateProps) {
  return (
    <Column gap="xl" style={styles.container}>
      <Column style={styles.message}>
        <IconTile source={icon} />
        <Text variant="subhead" isCentered style={styles.text}>
          {title}
        </Text>
        {body ? (
          <Text color="inkSoft" isCentered style={styles.text}>
            {body}
          </Text>
        ) : null}
      </Column>
      {children ? <Column>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", padding: SPACE.lg },
  message: { alignItems: "center" },
  text: { alignSelf: "stretch" },
});
