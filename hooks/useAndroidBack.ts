import { useNavigation } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Sends Android's back button to `onBack` while the screen is focused. Without `onBack`, the navigator handles it. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS !== "android" || !onBack) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      if (!navigation.isFocused()) return false;
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [navigation, onBack]);
}
