import type { DevAction } from "@/dev/devActions";

const MIN_WINDOW_WIDTH = 900;

/** Shows the actions beside the phone column in a wide window. At any width, `/?dev=<id>` runs one. */
export function mountDevPanel(actions: DevAction[]): void {
  const requestedId = new URLSearchParams(location.search).get("dev");
  void actions.find(({ id }) => id === requestedId)?.run();
  if (window.innerWidth < MIN_WINDOW_WIDTH) return;

  const panel = Object.assign(document.createElement("details"), { id: "dev-panel" });
  panel.append(
    Object.assign(document.createElement("summary"), { textContent: "Dev tools" }),
    ...actions.map(({ label, run }) =>
      Object.assign(document.createElement("button"), { textContent: label, onclick: run }),
    ),
  );
  document.body.append(panel);
}
