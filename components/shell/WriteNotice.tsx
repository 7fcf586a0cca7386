import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import type { WriteFailure } from "@/hooks/useWrite";
import { t } from "@/i18n";

export function WriteNotice({ failure }: { failure: WriteFailure | null }) {
  if (!failure) return null;
  const advice = failure.problem === "disk_full" ? ` ${t("problems.diskFull")}` : "";
  return <Notice message={t("problems.write") + advice} onRetry={failure.retry} />;
}

interface SubmitButtonProps {
  label?: string;
  failure: WriteFailure | null;
  onSubmit: () => void;
}

/** After a failed write, the button gives way to a notice whose Retry submits the form's current values. */
export function SubmitButton({ label, failure, onSubmit }: SubmitButtonProps) {
  if (failure) return <WriteNotice failure={{ ...failure, retry: onSubmit }} />;
  return <Button label={label ?? t("common.save")} onPress={onSubmit} />;
}
