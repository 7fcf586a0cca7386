import { useState } from "react";
import { useForm } from "react-hook-form";
import * as v from "valibot";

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
    // @hookform/resolvers would add a second, CommonJS copy of valibot and react-hook-form to the phone bundles.
    resolver(values) {
      // A stored start stays valid if the device's clock is set back.
      const now = Math.max(Date.now(), goal?.startAt ?? 0);
      const schema = createGoalFormSchema({ now, latestSlipAt, currency, decimalSeparator });
      const result = v.safeParse(schema, values, { abortPipeEarly: true });
      if (result.success) return { values: result.output, errors: {} };
      const errors = result.issues.map((issue) => [v.getDotPath(issue), { type: issue.type, message: issue.message }]);
      return { values: {}, errors: Object.fromEntries(errors) };
    },
  });
}
