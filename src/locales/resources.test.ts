import { describe, expect, test } from "vitest";
import { chooseLanguage, resources } from "./resources";

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const english = new Map(flatten(resources.en.translation));

describe.each(Object.keys(resources))("%s", (language) => {
  const strings = new Map(flatten(resources[language].translation));

  test("has every key, with each plural form that the language needs", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap((key) => forms.map((form) => key.replace(PLURAL, `_${form}`)));
    expect([...strings.keys()].sort()).toEqual([...new Set(wanted)].sort());
  });

  test("has the same placeholders as English, and no empty text", () => {
    for (const [key, text] of strings) {
      const source = english.get(key) ?? english.get(key.replace(PLURAL, "_other"));
      expect(placeholders(text), key).toEqual(placeholders(source));
      expect(text.trim(), key).not.toBe("");
    }
  });
});

test.each([
  ["system", ["fr", "es", "de"], "es"],
  ["system", [null, "fr"], "en"],
  ["zh", ["de"], "zh"],
])("the setting %s on a device with %j gives %s", (setting, device, language) => {
  expect(chooseLanguage(setting, device)).toBe(language);
});
