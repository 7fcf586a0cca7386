import { Notice } from "@/components/ui/Notice";
import type { WriteFailure } from "@/hooks/useWrite";

export function WriteNotice({ failure }: { failure: WriteFailure | null }) {
  return failure && <Notice message={failure.message} onRetry={failure.retry} />;
}
