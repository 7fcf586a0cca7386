import type { ScreenReader } from "@/services/screenReader";

export const screenReader: ScreenReader = {
  announceText(text) {
    // A label instead of a text node keeps the page's visible text free of duplicates.
    const announcement = Object.assign(document.createElement("span"), { role: "img", ariaLabel: text });
    document.getElementById("announcer")?.replaceChildren(announcement);
  },

  moveFocus(element) {
    if (!(element instanceof HTMLElement)) return;
    element.tabIndex = -1;
    (element as HTMLElement).focus({ preventScroll: true });
  },
};
