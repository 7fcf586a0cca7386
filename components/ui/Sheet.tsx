import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS } from "@/constants/radii";
import { SPACE } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/i18n";

import { Button } from "./Button";
import { Row } from "./Layout";
import { Text } from "./Text";

/** Tall enough that a field at the top of the content stays above the keyboard. */
const SNAP_POINTS = ["88%"];

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Called by the Done button. Defaults to `onClose`. */
  onDone?: () => void;
  children: ReactNode;
}

function SheetHandle() {
  const palette = usePalette();
  return <View style={[styles.handle, { backgroundColor: palette.outline }]} />;
}

/** Open while mounted. The Modal confines screen readers to the sheet and handles Android's back button. */
export function Sheet({ title, onClose, onDone = onClose, children }: SheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate native root and needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.root, { backgroundColor: palette.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <BottomSheet
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enablePanDownToClose
          onClose={onClose}
          topInset={insets.top}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: palette.canvas }]}
          // By default the sheet is one adjustable element, which hides its content from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <Row isSpread style={styles.header}>
            <Text role="heading" variant="subhead">
              {title}
            </Text>
            <Button label={t("common.done")} variant="quiet" size="pill" onPress={onDone} />
          </Row>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  sheet: { borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  handle: { alignSelf: "center", width: SPACE.xxl, height: SPACE.xs, margin: SPACE.sm, borderRadius: RADIUS.full },
  header: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.lg },
});
