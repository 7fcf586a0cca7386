import { getFormatters } from "@/i18n/formatters";

import { useLocale } from "./useRootState";

export function useFormatters() {
  return getFormatters(useLocale());
}
