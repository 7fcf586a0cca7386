import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

interface PickedFile {
  size: number;
  text(): Promise<string>;
}

export interface Files {
  shareJson(fileName: string, json: string): Promise<void>;
  /** Passes the chosen file to `readFile`. Resolves to null if the user cancels. */
  pickFile<Result>(readFile: (file: PickedFile) => Promise<Result>): Promise<Result | null>;
  deleteSharedFiles(): void;
}

const getShareDirectory = () => new Directory(Paths.cache, "exports");

export const files: Files = {
  async shareJson(fileName, json) {
    const file = new File(getShareDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    // The file outlives this call because the receiving app can read it after the share sheet closes.
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  async pickFile(readFile) {
    // No MIME filter: messengers and drives often label a JSON file as plain text or binary.
    const picked = await File.pickFileAsync({ multipleFiles: false });
    if (picked.canceled) return null;
    try {
      return await readFile(picked.result);
    } finally {
      // iOS returns a temporary copy. Android returns the user's own file.
      if (Platform.OS === "ios") picked.result.delete();
    }
  },

  deleteSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
