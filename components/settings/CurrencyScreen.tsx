import { data as ISO_CURRENCIES } from "currency-codes";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";

import { ListScreen } from "@/components/shell/ListScreen";
import { ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { RadioRow } from "@/components/ui/ListRow";
import { TextField } from "@/components/ui/TextField";
import { searchCurrencies } from "@/domain/currencies";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useActions, useCurrency } from "@/hooks/useRootState";
import { t } from "@/i18n";

export function CurrencyScreen() {
  const { changeCurrency, runWrite, showToast } = useActions();
  const currentCode = useCurrency();
  const closeScreen = useCloseScreen();
  const [searchText, setSearchText] = useState("");

  async function selectCurrency(currency: string): Promise<void> {
    await changeCurrency(currency);
    showToast(t("currency.changed", { currency }));
    closeScreen();
  }

  return (
    <ListScreen
      title={t("currency.title")}
      body={t("currency.hint")}
      data={searchCurrencies(ISO_CURRENCIES, searchText, currentCode)}
      keyExtractor={({ code }) => code}
      renderItem={({ item }) => (
        <ListCard>
          <RadioRow
            title={item.currency ? `${item.code} · ${item.currency}` : t("currency.useCode", { code: item.code })}
            isChecked={item.code === currentCode}
            onPress={() => runWrite(() => selectCurrency(item.code))}
          />
        </ListCard>
      )}
      ListEmptyComponent={
        <EmptyState icon={Search} title={t("currency.noMatch.title")} body={t("currency.noMatch.body")} />
      }
    >
      <TextField
        label={t("currency.search")}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        inputMode="search"
      />
    </ListScreen>
  );
}
