/** react-native-web activates radios, checkboxes and tabs with Enter only. Phones also accept Space. */
export function enableSpaceKeyActivation(): void {
  document.addEventListener("keydown", (event) => {
    const { key, target } = event;
    if (key === " " && target instanceof HTMLElement && target.matches("[role=radio], [role=checkbox], [role=tab]")) {
      event.preventDefault();
      target.click();
    }
  });
}
