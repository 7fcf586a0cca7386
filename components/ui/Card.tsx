import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS } from "@/constants/radii";
import { SPACE } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";

export function Card({ isTinted, style, ...props }: ViewProps & { isTinted?: boolean }) {
  const palette = usePalette();
  const colors = { backgroundColor: isTinted ? palette.wash : palette.card, borderColor: palette.line };
  return <View {...props} style={[styles.card, colors, style]} />;
}

export function Divider({ isInset }: { isInset?: boolean }) {
  const palette = usePalette();
  return <View style={[styles.divider, isInset && styles.inset, { backgroundColor: palette.line }]} />;
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.lg, padding: SPACE.lg, gap: SPACE.sm },
  list: { padding: 0, gap: 0 },
  divider: { height: 1 },
  inset: { marginHorizontal: SPACE.lg },
});
