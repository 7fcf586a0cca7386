import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { Row } from "@/components/ui/Layout";
import type { GoalKind } from "@/domain/goal";
import { toggleTrigger, TRIGGERS_BY_KIND } from "@/domain/triggers";
import { useSetting } from "@/hooks/useRootState";
import { t } from "@/i18n";
import { formatTrigger } from "@/i18n/formatters";

import { TriggerSheet } from "./TriggerSheet";

/** How many of the newest custom triggers show without opening the sheet. */
const INLINE_CUSTOM_COUNT = 3;

interface TriggerFieldProps {
  kind: GoalKind;
  value: string[];
  onChange: (triggers: string[]) => void;
}

export function TriggerField({ kind, value, onChange }: TriggerFieldProps) {
  const customTriggers = useSetting("customTriggers");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const renderChips = (extraTriggers: string[]) =>
    [...new Set([...TRIGGERS_BY_KIND[kind], ...extraTriggers, ...value])].map((trigger) => (
      <Chip
        key={trigger}
        label={formatTrigger(trigger)}
        isChecked={value.includes(trigger)}
        onPress={() => onChange(toggleTrigger(value, trigger))}
      />
    ));

  return (
    <Field label={t("craving.triggers")}>
      <Row role="group" aria-label={t("craving.triggers")}>
        {renderChips(customTriggers.slice(0, INLINE_CUSTOM_COUNT))}
        <Chip label={t("craving.custom")} icon={Plus} onPress={() => setIsSheetOpen(true)} />
      </Row>
      {isSheetOpen && (
        <TriggerSheet
          onAdd={(trigger) => onChange([...new Set([...value, trigger])])}
          onClose={() => setIsSheetOpen(false)}
        >
          <Row>{renderChips(customTriggers)}</Row>
        </TriggerSheet>
      )}
    </Field>
  );
}
