import { ScrollIntoView } from "@/components/ui/FormScrollView";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { countCodePoints } from "@/domain/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useShownGoal } from "@/hooks/useRootState";
import { useSelfHarmCheck } from "@/hooks/useSelfHarmCheck";
import { t } from "@/i18n";

import { SupportCard } from "./SupportCard";

/** Shows the card's heading and first lines above the keyboard, and leaves room for the input. */
const VISIBLE_CARD_HEIGHT = 120;

/** The field for all of the user's own text: it counts code points, never truncates, and offers support in place. */
export function FreeTextField({ value, maxLength, error, ...props }: TextFieldProps & { maxLength: number }) {
  const goal = useShownGoal();
  const length = countCodePoints(value);
  const showsSupport = useSelfHarmCheck(value);
  useAnnouncement(showsSupport ? t("support.heading") : undefined);

  return (
    <>
      <TextField
        {...props}
        value={value}
        status={t("common.characterCount", { length, maxLength })}
        error={length > maxLength ? t("validation.tooLong", { max: maxLength }) : error}
      />
      {showsSupport && (
        <ScrollIntoView visibleHeight={VISIBLE_CARD_HEIGHT}>
          <SupportCard kind={goal?.kind} />
        </ScrollIntoView>
      )}
    </>
  );
}
