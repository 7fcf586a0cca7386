import { router, useNavigation } from "expo-router";

import { useNeedsOnboarding } from "./useRootState";

export function useGoHome(): () => void {
  const needsOnboarding = useNeedsOnboarding();
  return () => router.dismissTo(needsOnboarding ? "/welcome" : "/");
}

/** Returns a function that goes back, or to Home if a link opened this screen. A second call does nothing. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const goHome = useGoHome();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else goHome();
  };
}
