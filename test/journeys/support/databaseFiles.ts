import { expect } from "@playwright/test";

/** expo-sqlite's browser storage prefixes each file with a header that starts with the file's path. */
const HEADER_SIZE = 4096;
const DIRECTORY_NAME = "expo-sqlite";

/** The closed app's worker can hold its file locks for a moment after the page is gone. */
export async function waitForDatabaseRelease(page) {
  const lockEachFile = async (directoryName) => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(directoryName);
    for await (const handle of directory.values()) await (await handle.createWritable()).abort();
  };
  await expect(() => page.evaluate(lockEachFile, DIRECTORY_NAME)).toPass();
}

/** Closes the app and returns every SQLite file, journals included, as Latin-1 text keyed by storage name. */
export async function readDatabaseFiles(app) {
  await app.closeApp();
  await waitForDatabaseRelease(app.page);
  return app.page.evaluate(async (directoryName) => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(directoryName);
    const files = {};
    for await (const [name, handle] of directory) {
      files[name] = new TextDecoder("latin1").decode(await (await handle.getFile()).arrayBuffer());
    }
    return files;
  }, DIRECTORY_NAME);
}

export async function overwriteDatabaseBytes(app, offset, bytes) {
  const files = await readDatabaseFiles(app);
  const fileName = Object.keys(files).find((name) => files[name].includes("leeward.db\0"));
  await app.page.evaluate(
    async ({ directoryName, name, position, data }) => {
      const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(directoryName);
      const writer = await (await directory.getFileHandle(name)).createWritable({ keepExistingData: true });
      await writer.write({ type: "write", position, data: new Uint8Array(data) });
      await writer.close();
    },
    { directoryName: DIRECTORY_NAME, name: fileName, position: HEADER_SIZE + offset, data: bytes },
  );
}
