import ChartColumn from "lucide-react-native/icons/chart-column";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Compass from "lucide-react-native/icons/compass";
import Share from "lucide-react-native/icons/share";

import { StackScreen } from "@/components/shell/StackScreen";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Column, Spacer } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import { usePaywall } from "@/hooks/usePaywall";
import { useIsPremium } from "@/hooks/useRootState";
import { t } from "@/i18n";

const BENEFITS = [
  { key: "weather", icon: CloudSun },
  { key: "goals", icon: Compass },
  { key: "patterns", icon: ChartColumn },
  { key: "export", icon: Share },
] as const;

export function PaywallScreen() {
  const isPremium = useIsPremium();
  return (
    <StackScreen hasGradient title={t("premium.title")} body={t(isPremium ? "premium.unlocked" : "premium.body")}>
      <ListCard>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`premium.benefits.${key}.title`)}
            detail={t(`premium.benefits.${key}.detail`)}
          />
        ))}
      </ListCard>
      <Text variant="detail" color="inkSoft">
        {t("premium.alwaysFree")}
      </Text>
      <Spacer />
      {!isPremium && <PurchaseControls />}
    </StackScreen>
  );
}

function PurchaseControls() {
  const { price, problem, isBusy, canBuy, canRetry, buyPremium, restorePremium, retryRequest } = usePaywall();
  return (
    <Column>
      {problem && <Notice message={t(`premium.problems.${problem}`)} onRetry={canRetry ? retryRequest : undefined} />}
      {isBusy && <Spinner />}
      {price ? (
        <Text variant="subhead" isCentered>
          {t("premium.price", { price })}
        </Text>
      ) : null}
      <Button label={t("premium.buy")} disabled={!canBuy} onPress={buyPremium} />
      <Button label={t("premium.restore")} variant="secondary" disabled={isBusy} onPress={restorePremium} />
    </Column>
  );
}
