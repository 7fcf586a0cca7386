import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Heading } from "@/components/ui/Heading";
import { Column } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { SPACE } from "@/constants/spacing";
import { useCloseScreen } from "@/hooks/useCloseScreen";

import { NavigationButton } from "./NavigationButton";

/** By default FlashList anchors the first visible row, which would leave a new row hidden above it. */
export const NO_ANCHORING = { disabled: true };

interface ListScreenProps<Item> extends Pick<
  FlashListProps<Item>,
  "data" | "keyExtractor" | "renderItem" | "ListEmptyComponent"
> {
  title: string;
  body?: string;
  /** Shown between the heading and the rows. */
  children?: ReactNode;
}

const RowGap = () => <View style={styles.rowGap} />;

/** A StackScreen for a list too long to render at once. */
export function ListScreen<Item>({ title, body, children, ...props }: ListScreenProps<Item>) {
  const closeScreen = useCloseScreen();
  return (
    <Screen header={<NavigationButton action="back" onPress={closeScreen} />} isScrollable={false}>
      <FlashList
        {...props}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            <Heading title={title} body={body} />
            {children}
          </Column>
        }
        ItemSeparatorComponent={RowGap}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  header: { paddingBottom: SPACE.lg },
  rowGap: { height: SPACE.sm },
});
