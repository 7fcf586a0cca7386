import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import NotebookText from "lucide-react-native/icons/notebook-text";
import PenLine from "lucide-react-native/icons/pen-line";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import { NO_ANCHORING } from "@/components/shell/ListScreen";
import { QueryResult } from "@/components/shell/QueryResult";
import { IconButton } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RADIUS } from "@/constants/radii";
import { SPACE } from "@/constants/spacing";
import type { Goal } from "@/domain/goal";
import type { LogRow } from "@/domain/logEntries";
import { useLogRows } from "@/hooks/useLogRows";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/i18n";

import { DayHeader, EntryRow } from "./EntryRow";

const ADD_BUTTON_SIZE = 56;
const DRAW_DISTANCE = 200;

/** By default FlashList fills its first screen two rows at a time, with a layout pass after each pair. */
const INITIAL_BATCH_PROPS = { initialDrawBatchSize: 12 };

const getRowKey = (row: LogRow) => row.key;
const getRowType = (row: LogRow) => (row.type === "day" ? row.type : row.entry.type);
const renderRow = ({ item }: { item: LogRow }) =>
  item.type === "day" ? <DayHeader dayNumber={item.dayNumber} /> : <EntryRow row={item} />;

export function EntryList({ goal }: { goal: Goal }) {
  const palette = usePalette();
  const { query, rows, loadNextPage } = useLogRows(goal.id);

  const draftsLink = (
    <ListCard>
      <ListRow icon={PenLine} title={t("drafts.title")} onPress={() => router.navigate("/drafts")} />
    </ListCard>
  );

  return (
    <>
      <QueryResult query={query}>
        {() => (
          <FlashList
            data={rows}
            renderItem={renderRow}
            keyExtractor={getRowKey}
            getItemType={getRowType}
            overrideProps={INITIAL_BATCH_PROPS}
            drawDistance={DRAW_DISTANCE}
            tabIndex={0}
            onEndReached={loadNextPage}
            onEndReachedThreshold={2}
            maintainVisibleContentPosition={NO_ANCHORING}
            ListHeaderComponent={goal.kind === "no_contact" ? draftsLink : null}
            ListEmptyComponent={
              <View style={styles.empty}>
                <EmptyState icon={NotebookText} title={t("log.empty")} />
              </View>
            }
            contentContainerStyle={styles.list}
          />
        )}
      </QueryResult>
      <IconButton
        label={t("log.add")}
        icon={Plus}
        color="onBrand"
        onPress={() => router.navigate("/cravings/new")}
        style={[styles.addButton, { backgroundColor: palette.brand }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: ADD_BUTTON_SIZE + SPACE.xxl },
  empty: { paddingTop: 2 * SPACE.xxl },
  addButton: {
    position: "absolute",
    right: SPACE.lg,
    bottom: SPACE.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADIUS.full,
  },
});
