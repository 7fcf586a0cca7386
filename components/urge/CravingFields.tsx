import { FreeTextField } from "@/components/support/FreeTextField";
import type { Craving, CravingDetails } from "@/domain/craving";
import type { GoalKind } from "@/domain/goal";
import { MAX_LENGTH } from "@/domain/text";
import { t } from "@/i18n";

import { IntensityField } from "./IntensityField";
import { TriggerField } from "./TriggerField";

interface CravingFieldsProps {
  kind: GoalKind;
  craving: Craving;
  onChange: (changes: Partial<CravingDetails>) => void;
}

export function CravingFields({ kind, craving, onChange }: CravingFieldsProps) {
  return (
    <>
      <IntensityField value={craving.intensity} onChange={(intensity) => onChange({ intensity })} />
      <TriggerField kind={kind} value={craving.triggers} onChange={(triggers) => onChange({ triggers })} />
      <FreeTextField
        label={t("craving.note")}
        placeholder={t(`craving.notePlaceholders.${craving.outcome}`)}
        multiline
        maxLength={MAX_LENGTH.note}
        value={craving.note}
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}
