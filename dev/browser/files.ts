import type { Files } from "@/services/files";

const objectUrls: string[] = [];

function openFileDialog(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

/** Sharing becomes a download. */
export const files: Files = {
  async shareJson(fileName, json) {
    const href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
    objectUrls.push(href);
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
  },

  async pickFile(readFile) {
    const file = await openFileDialog();
    return file ? readFile(file) : null;
  },

  deleteSharedFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
