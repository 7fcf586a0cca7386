import { buildBackup, buildBackupJson, buildCraving } from "@/test/support/records";

import { parseBackup } from "../parse";

const cravings = [buildCraving({ note: "line one\nline two", triggers: ["stress"] })];
const json = buildBackupJson({ cravings });
const document = JSON.parse(json);
const replaceFields = (fields) => JSON.stringify({ ...document, ...fields });
const replaceCravingFields = (fields) => replaceFields({ cravings: [{ ...document.cravings[0], ...fields }] });

test.each([
  ["a byte-order mark", `\uFEFF${json}`],
  ["CRLF line endings", json.replaceAll("\n", "\r\n")],
  ["another key order", JSON.stringify(Object.fromEntries(Object.entries(document).reverse()))],
  ["dropping the null keys", JSON.stringify(document, (_key, value) => value ?? undefined)],
  ["a lowercase currency", json.replace("USD", " usd")],
  ["an extra key", replaceFields({ entitlement: { premium: true } })],
  ["an extra key in a record", replaceCravingFields({ mood: "calm" })],
  ["a timestamp with an offset", replaceCravingFields({ at: "2027-01-06T12:00:00-05:00" })],
  ["a trigger in two spellings", replaceCravingFields({ triggers: [" Stress", "STRESS"] })],
])("%s changes nothing", async (_name, text) => {
  expect(await parseBackup(text)).toEqual(buildBackup({ cravings }));
});

test.each([
  ["an empty file", " \n", "empty", ""],
  ["a truncated file", json.slice(0, -20), "malformed", ""],
  ["another app's JSON", '{"habits":[]}', "foreign", ""],
  ["JSON null", "null", "foreign", ""],
  ["a CSV file", "date,count\n2027-01-01,3", "foreign", ""],
  ["a newer format", replaceFields({ formatVersion: 2, goals: "changed" }), "newer_format", ""],
  ["a version as text", replaceFields({ formatVersion: "1" }), "invalid_value", "formatVersion"],
  ["a missing list", replaceFields({ slips: undefined }), "invalid_value", "slips"],
  ["an intensity of 6", replaceCravingFields({ intensity: 6 }), "invalid_value", "cravings.0.intensity"],
  ["February 30", replaceCravingFields({ at: "2026-02-30T10:00:00Z" }), "invalid_value", "cravings.0.at"],
  ["a timestamp with no zone", replaceCravingFields({ at: "2026-02-03T10:00:00" }), "invalid_value", "cravings.0.at"],
  ["an unknown goal id", replaceCravingFields({ goalId: "other" }), "missing_reference", "cravings.0.goalId"],
  ["a repeated id", buildBackupJson({ cravings: [...cravings, ...cravings] }), "duplicate_record", "cravings.1"],
])("%s is rejected with its cause", async (_name, text, code, path) => {
  await expect(parseBackup(text)).rejects.toMatchObject({ code, path });
});
