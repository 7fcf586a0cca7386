import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { formatAmountInput } from "@/domain/amount";
import type { Goal } from "@/domain/goal";
import { createGoalFormSchema, type GoalFormValues, type GoalInput } from "@/domain/goalForm";

import { useCurrency, useLatestSlip, useLocale } from "./useRootState";

export type GoalForm = ReturnType<typeof useGoalForm>;

/** Creates the form for editing `goal`, or for a new goal. */
export function useGoalForm(goal?: Goal) {
  const { decimalSeparator } = useLocale();
  const defaultCurrency = useCurrency();
  const latestSlipAt = useLatestSlip(goal?.id)?.at;
  const [openedAt] = useState(Date.now);
  const currency = goal?.currency ?? defaultCurrency;

  return useForm<GoalFormValues, unknown, GoalInput>({
    defaultValues: {
      kind: goal?.kind,
      label: goal?.label ?? "",
      startAt: goal?.startAt ?? openedAt,
      dailyCost: formatAmountInput(goal?.dailyCost ?? null, decimalSeparator),
      unitsPerDay: formatAmountInput(goal?.unitsPerDay ?? null, decimalSeparator),
      reason: goal?.reason ?? "",
      plan: goal?.plan ?? "",
    },
    resolver(values, context, options) {
      const schema = createGoalFormSchema({ now: Date.now(), latestSlipAt, currency, decimalSeparator });
      return valibotResolver<GoalFormValues, unknown, GoalInput>(schema)(values, context, options);
    },
  });
}
