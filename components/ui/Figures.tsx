import { StyleSheet } from "react-native";

import { Card } from "./Card";
import { Row } from "./Layout";
import { Text } from "./Text";

interface Figure {
  label: string;
  /** Null hides the figure. */
  value: string | null;
  detail?: string;
}

/** Cards of labeled numbers, two to a line where they fit. */
export function Figures({ figures }: { figures: Figure[] }) {
  const visibleFigures = figures.filter(({ value }) => value !== null);
  if (visibleFigures.length === 0) return null;
  return (
    <Row gap="md" style={styles.row}>
      {visibleFigures.map(({ label, value, detail }) => (
        <Card key={label} accessible style={styles.card}>
          <Text variant="detail" color="inkSoft">
            {label}
          </Text>
          <Text variant="headline" isNumeric>
            {value}
          </Text>
          {detail ? (
            <Text variant="detail" color="inkSoft">
              {detail}
            </Text>
          ) : null}
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  card: { flexGrow: 1, minWidth: "47%", maxWidth: "100%", gap: 0 },
});
