import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import type { WriteFailure } from "@/hooks/useWrite";
import { t } from "@/i18n";

interface SubmitButtonProps {
  label?: string;
  failure: WriteFailure | null;
  onSubmit: () => void;
}

/** After a failed write, the button is replaced by a notice whose Retry submits the form's current values. */
export function SubmitButton({ label, failure, onSubmit }: SubmitButtonProps) {
  if (failure) return <Notice message={failure.message} onRetry={onSubmit} />;
  return <Button label={label ?? t("common.save")} onPress={onSubmit} />;
}
