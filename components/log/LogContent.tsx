import { useState } from "react";
import { StyleSheet } from "react-native";

import { ShownGoalNote } from "@/components/goals/ShownGoalNote";
import { Column } from "@/components/ui/Layout";
import { Segments } from "@/components/ui/Segments";
import { SPACE } from "@/constants/spacing";
import type { Goal } from "@/domain/goal";
import { t } from "@/i18n";

import { EntryList } from "./EntryList";
import { PatternsView } from "./PatternsView";

const VIEWS = ["entries", "patterns"] as const;

export function LogContent({ goal }: { goal: Goal }) {
  const [view, setView] = useState<(typeof VIEWS)[number]>("entries");
  return (
    <>
      <Column gap="sm" style={styles.controls}>
        <ShownGoalNote />
        <Segments
          label={t("log.view")}
          options={VIEWS}
          value={view}
          getOptionLabel={(option) => t(`log.views.${option}`)}
          onChange={setView}
        />
      </Column>
      {view === "entries" ? <EntryList goal={goal} /> : <PatternsView goalId={goal.id} />}
    </>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm } });
