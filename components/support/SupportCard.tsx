import Globe from "lucide-react-native/icons/globe";
import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/Heading";
import { Column, Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import type { GoalKind } from "@/domain/goal";
import { getSupportContacts, HELPLINE_DIRECTORY_HOST, isSupportRegion, type SupportContact } from "@/domain/support";
import { useLocale } from "@/hooks/useRootState";
import { useServices } from "@/hooks/useServices";
import { t } from "@/i18n";

export function SupportCard({ kind }: { kind: GoalKind | undefined }) {
  const { regionCode } = useLocale();

  function getContactLabel({ category, note }: SupportContact): string {
    const categoryName = t(`support.categories.${category}`);
    return note ? `${categoryName} (${t(`support.notes.${note}`)})` : categoryName;
  }

  return (
    <Card isTinted>
      <Text role="heading" aria-level={2} variant="subhead">
        {t("support.heading")}
      </Text>
      <Text>{t("support.body")}</Text>
      <Column>
        {isSupportRegion(regionCode) && (
          <>
            <SectionHeading title={t(`support.regions.${regionCode}`)} />
            {getSupportContacts(regionCode, kind).map((contact) => (
              <ContactLinks key={contact.address} label={getContactLabel(contact)} {...contact} />
            ))}
          </>
        )}
        <ContactLinks label={t("support.directory")} address={HELPLINE_DIRECTORY_HOST} isWebsite />
      </Column>
    </Card>
  );
}

function ContactLinks({
  label,
  address,
  isWebsite,
  acceptsTexts,
}: Omit<SupportContact, "category"> & { label: string }) {
  const { links } = useServices();
  const [hasError, setHasError] = useState(false);
  const buttonProps = { variant: "quiet", size: "pill", accessibilityHint: label } as const;
  const openLink = (open: (address: string) => Promise<unknown>) => open(address).catch(() => setHasError(true));

  return (
    <Column gap="xs">
      <Text variant="detail">{label}</Text>
      <Row>
        {isWebsite ? (
          <Button {...buttonProps} label={address} icon={Globe} onPress={() => openLink(links.openWebsite)} />
        ) : (
          <Button
            {...buttonProps}
            label={t("support.call", { number: address })}
            icon={Phone}
            onPress={() => openLink(links.openDialer)}
          />
        )}
        {acceptsTexts && (
          <Button
            {...buttonProps}
            label={t("support.text", { number: address })}
            icon={MessageSquare}
            onPress={() => openLink(links.openTextMessage)}
          />
        )}
      </Row>
      {hasError && <Notice message={t("support.linkUnavailable", { address })} />}
    </Column>
  );
}
