import PenLine from "lucide-react-native/icons/pen-line";
import { useCallback, useState } from "react";

import { ListScreen } from "@/components/shell/ListScreen";
import { QueryResult } from "@/components/shell/QueryResult";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { UnsentDraft } from "@/domain/draft";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { useFormatters } from "@/hooks/useFormatters";
import { useActions } from "@/hooks/useRootState";
import { t } from "@/i18n";

export function DraftsScreen({ goalId }: { goalId: string }) {
  const { loadDrafts } = useActions();
  const query = useFocusedQuery(useCallback(() => loadDrafts(goalId), [goalId, loadDrafts]));
  return (
    <ListScreen
      title={t("drafts.title")}
      data={query.data}
      keyExtractor={(draft) => draft.id}
      renderItem={({ item }) => <DraftCard key={item.id} draft={item} />}
      ListEmptyComponent={
        <QueryResult query={query}>
          {() => <EmptyState icon={PenLine} title={t("drafts.empty.title")} body={t("drafts.empty.body")} />}
        </QueryResult>
      }
    />
  );
}

function DraftCard({ draft }: { draft: UnsentDraft }) {
  const { formatDateTime } = useFormatters();
  const { confirmDeletion, removeDraft } = useActions();
  const [isRevealed, setIsRevealed] = useState(false);
  const deleteDraft = () =>
    confirmDeletion(t("drafts.confirmDelete", { returnObjects: true }), () => removeDraft(draft.id));

  return (
    <Card>
      <Row isSpread>
        <Text variant="bodyStrong">{formatDateTime(draft.at)}</Text>
        <Button
          label={t("common.delete")}
          aria-label={t("drafts.delete")}
          variant="link"
          size="small"
          onPress={deleteDraft}
        />
      </Row>
      <Touchable aria-expanded={isRevealed} onPress={() => setIsRevealed(!isRevealed)}>
        <Text color={isRevealed ? "ink" : "inkSoft"}>{isRevealed ? draft.text : t("drafts.show")}</Text>
      </Touchable>
    </Card>
  );
}
