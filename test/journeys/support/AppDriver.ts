import { readFile } from "node:fs/promises";

import { ENTITLEMENT_STORAGE_KEY } from "@/domain/entitlement";
import { ACTIVE_ENTITLEMENT, buildBackupJson } from "@/test/support/records";

/** Drives the app through the roles and names that a user perceives. */
export class AppDriver {
  constructor(readonly page) {}

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole("button", name);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Returns the value that follows a figure's label. */
  getFigure(label) {
    return this.getText(label).locator("xpath=following-sibling::*[1]");
  }

  getLogEntries() {
    return this.getButton(/^\d+:\d\d/);
  }

  async tapButtons(...names) {
    for (const name of names) await this.getButton(name).click();
  }

  async tapRadio(name) {
    await this.getByRole("radio", name).click();
  }

  async fillField(label, text) {
    await this.page.getByLabel(label, { exact: true }).fill(text);
  }

  async openTab(name) {
    await this.getByRole("tab", name).click();
  }

  async openSetting(title) {
    await this.openTab("Settings");
    await this.tapButtons(new RegExp(`^${title}`));
  }

  async waitForHome() {
    await this.getText("Urges resisted").waitFor();
  }

  async chooseFile(content) {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.tapButtons("Choose a file");
    await (
      await fileChooser
    ).setFiles({ name: "leeward.json", mimeType: "application/json", buffer: Buffer.from(content) });
  }

  /** Opens a page of the app's origin on which the app does not run, so its storage is free to use. */
  async closeApp() {
    await this.page.goto("/metadata.json");
  }

  async setStorageItem(key, value) {
    await this.page.evaluate((entry) => localStorage.setItem(...entry), [key, value]);
  }

  async seedPremium(overrides = {}) {
    await this.closeApp();
    await this.setStorageItem(ENTITLEMENT_STORAGE_KEY, JSON.stringify({ ...ACTIVE_ENTITLEMENT, ...overrides }));
  }

  /** Imports the records through the Import screen and waits for Home. */
  async launchWithHistory({ isPremium = false, ...records } = {}) {
    if (isPremium) await this.seedPremium();
    await this.page.goto("/import");
    await this.chooseFile(buildBackupJson(records));
    await this.tapButtons("Import");
    await this.waitForHome();
  }

  async relaunchApp() {
    await this.page.goto("/");
    await this.waitForHome();
  }

  /** Relaunches and returns the stored records, read through an export. Needs premium. */
  async exportRecords() {
    await this.page.goto("/export");
    const download = this.page.waitForEvent("download");
    await this.tapButtons("Export");
    return JSON.parse(await readFile(await (await download).path(), "utf8"));
  }

  async chooseOutcome(outcome) {
    await this.tapButtons("I have an urge", "Skip", outcome);
  }
}
