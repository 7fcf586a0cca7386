import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { TabTitle } from "@/components/shell/TabScreen";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { RadioRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { SPACE } from "@/constants/spacing";
import type { Goal } from "@/domain/goal";
import { useActions, useGoals } from "@/hooks/useRootState";
import { t } from "@/i18n";

import { GoalLimitNote } from "./GoalLimitNote";

/** Home's title. With more than one goal it opens a sheet to switch between them. */
export function GoalSwitcher({ shownGoal }: { shownGoal: Goal }) {
  const { runWrite, showGoal } = useActions();
  const goals = useGoals().filter((goal) => !goal.archived);
  const [isOpen, setIsOpen] = useState(false);
  if (goals.length === 1) return <TabTitle title={shownGoal.label} />;

  function selectGoal(goalId: string): void {
    setIsOpen(false);
    runWrite(() => showGoal(goalId));
  }

  function openGoals(): void {
    setIsOpen(false);
    router.navigate("/goals");
  }

  return (
    <>
      <Touchable
        aria-label={`${shownGoal.label}, ${t("goals.switch")}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.title}
      >
        <TabTitle title={shownGoal.label} />
        <Icon source={ChevronDown} color="inkSoft" size="lg" />
      </Touchable>
      {isOpen && (
        <Sheet title={t("goals.switch")} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t("goals.title")}>
            <ListCard>
              {goals.map((goal) => (
                <RadioRow
                  key={goal.id}
                  title={goal.label}
                  detail={t(goal.active ? "goals.status.active" : "goals.status.inactive")}
                  isChecked={goal.id === shownGoal.id}
                  onPress={() => selectGoal(goal.id)}
                />
              ))}
            </ListCard>
          </View>
          <GoalLimitNote />
          <Button label={t("goals.manage")} variant="secondary" onPress={openGoals} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ title: { flexDirection: "row", alignItems: "center", gap: SPACE.xs } });
