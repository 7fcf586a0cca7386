import CigaretteOff from "lucide-react-native/icons/cigarette-off";
import CloudFog from "lucide-react-native/icons/cloud-fog";
import Compass from "lucide-react-native/icons/compass";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import { useController } from "react-hook-form";

import { DateTimeField } from "@/components/shell/DateTimeField";
import { FreeTextField } from "@/components/support/FreeTextField";
import { ListCard } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { Column } from "@/components/ui/Layout";
import { RadioRow } from "@/components/ui/ListRow";
import { TextField } from "@/components/ui/TextField";
import { GOAL_KINDS, isSubstance, type GoalKind } from "@/domain/goal";
import type { GoalFormError, GoalFormValues } from "@/domain/goalForm";
import { MAX_LENGTH } from "@/domain/text";
import type { GoalForm } from "@/hooks/useGoalForm";
import { t } from "@/i18n";

const KIND_ICONS = { smoking: CigaretteOff, vaping: CloudFog, no_contact: MessageCircleOff, other: Compass };

function useGoalField<Name extends keyof GoalFormValues>(form: GoalForm, name: Name) {
  const { field, fieldState } = useController({ control: form.control, name });
  const errorKey = fieldState.error?.message as GoalFormError | undefined;
  return {
    value: field.value,
    // FreeTextField reports excess length by itself.
    error: errorKey && errorKey !== "tooLong" ? t(`validation.${errorKey}`) : undefined,
    onChange(value: GoalFormValues[Name]) {
      field.onChange(value);
      if (errorKey || name === "startAt") void form.trigger(name);
    },
  };
}

function useGoalTextField(form: GoalForm, name: "label" | "dailyCost" | "unitsPerDay" | "reason" | "plan") {
  const { value, error, onChange } = useGoalField(form, name);
  return { value, error, onChangeText: onChange };
}

export function KindField({ form }: { form: GoalForm }) {
  const { value, error, onChange } = useGoalField(form, "kind");
  return (
    <Field label={t("goals.kind")} error={error}>
      <Column role="radiogroup" aria-label={t("goals.kind")}>
        <ListCard>
          {GOAL_KINDS.map((kind) => (
            <RadioRow
              key={kind}
              icon={KIND_ICONS[kind]}
              title={t(`goals.kinds.${kind}`)}
              detail={t(`goals.kindHints.${kind}`)}
              isChecked={kind === value}
              onPress={() => onChange(kind)}
            />
          ))}
        </ListCard>
      </Column>
    </Field>
  );
}

export function LabelField({ form, autoFocus }: { form: GoalForm; autoFocus?: boolean }) {
  const field = useGoalTextField(form, "label");
  return (
    <FreeTextField
      {...field}
      label={t("goals.label")}
      placeholder={t("goals.labelPlaceholder")}
      hint={t("support.withdrawal")}
      maxLength={MAX_LENGTH.label}
      autoFocus={autoFocus}
    />
  );
}

export function StartField({ form, minimum }: { form: GoalForm; minimum?: number }) {
  return <DateTimeField {...useGoalField(form, "startAt")} label={t("goals.startAt")} minimum={minimum} />;
}

export function CostFields({ form, kind, currency }: { form: GoalForm; kind: GoalKind; currency: string }) {
  const dailyCost = useGoalTextField(form, "dailyCost");
  const unitsPerDay = useGoalTextField(form, "unitsPerDay");
  return (
    <>
      <TextField
        {...dailyCost}
        label={t("goals.dailyCost")}
        hint={t("goals.dailyCostHint", { currency })}
        inputMode="decimal"
      />
      {isSubstance(kind) && (
        <TextField
          {...unitsPerDay}
          label={t("goals.unitsPerDay")}
          hint={t(`goals.unitsHints.${kind}`)}
          inputMode="decimal"
        />
      )}
    </>
  );
}

export function OwnWordsField({ form, name }: { form: GoalForm; name: "reason" | "plan" }) {
  const field = useGoalTextField(form, name);
  return (
    <FreeTextField
      {...field}
      label={t(`goals.${name}`)}
      placeholder={t(`goals.${name}Placeholder`)}
      multiline
      maxLength={MAX_LENGTH.ownWords}
    />
  );
}
