import { getSupportContacts } from "../support";

describe.each(["US", "CA", "GB", "IE", "AU", "NZ"])("in %s", (region) => {
  test.each([
    ["smoking", ["quitline"]],
    ["vaping", ["quitline"]],
    ["no_contact", ["abuse"]],
    ["other", []],
    [undefined, []],
  ])("%s adds %j to the emergency and crisis lines", (kind, extraCategories) => {
    const categories = new Set(getSupportContacts(region, kind).map((contact) => contact.category));
    expect([...categories]).toEqual(["emergency", "crisis", ...extraCategories]);
  });
});
