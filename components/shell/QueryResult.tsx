import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Spinner } from "@/components/ui/Spinner";
import type { Query } from "@/hooks/useFocusedQuery";
import { t } from "@/i18n";

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryResult<Data>({ query, children }: { query: Query<Data>; children: (data: Data) => ReactNode }) {
  if (query.hasError) {
    return (
      <EmptyState icon={CloudOff} title={t("problems.read.title")} body={t("problems.read.body")}>
        <Button label={t("common.retry")} variant="secondary" onPress={query.reload} />
      </EmptyState>
    );
  }
  return query.data === undefined ? <Spinner /> : children(query.data);
}
