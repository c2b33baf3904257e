import fc from "fast-check";
import { expect, test } from "vitest";
import { search, searchPattern } from "./search";

const finds = (query, text) => search([text], query, String).length === 1;

test.each([
  ["munchen", "München"],
  ["MUENCHEN", "München"],
  ["münchen", "db.munchen.example"],
  ["München", "muenchen-01"],
  ["strasse", "Hauptstraße"],
  ["straße", "STRASSE"],
  ["coruna a", "A Coruña"],
  ["lodz", "Łódź"],
  ["tromso", "TROMSØ"],
  ["istanbul", "İstanbul"],
  ["İSTANBUL", "istanbul"],
  ["da nang", "Đà Nẵng"],
  ["αθηνα", "Αθήνα"],
  ["орел", "Орёл"],
  ["서울", "서울-1"],
  ["ｗｅｂ：２２　北京", "北京 web:22"],
  ["ada’s\u200b", "Ada's Pi"],
  ["[::1]", "root@[::1]:22"],
])("%j finds %j, composed or decomposed", (query, text) => {
  for (const form of ["NFC", "NFD"]) {
    expect([finds(query, text.normalize(form)), finds(query.normalize(form), text)]).toEqual([true, true]);
  }
});

test.each([
  ["true", "trust"],
  ["a.c", "abc"],
  ["a-c", "b"],
  ["^", "a"],
  ["munchen db", "München"],
])("%j does not find %j", (query, text) => expect(finds(query, text)).toBe(false));

test("in running text, a plain letter finds its accented forms and an accented one only itself", () => {
  const matches = (query) => 'München Mu\u0308nchen munchen "a" “b”'.match(new RegExp(searchPattern(query), "gi"));
  expect(matches("munchen")).toEqual(["München", "Mu\u0308nchen", "munchen"]);
  expect(matches("mü")).toEqual(["Mü", "Mu\u0308"]);
  expect(matches("“")).toEqual(["“"]);
});

test("any text finds itself, also under the flags that the editor adds", () => {
  const awkward = fc.string({ unit: fc.constantFrom(..."\\^$.*+?()[]{}|-/ sſßẞaeäİıǅ：\u0308\u212b\uf900😀") });
  const property = fc.property(fc.oneof(awkward, fc.string({ unit: "grapheme" })), (text) => {
    expect(finds(text, text)).toBe(true);
    expect(text).toMatch(new RegExp(searchPattern(text), "imu"));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test("a pasted page of text is a query like any other", () => {
  const page = "aess".repeat(50_000);
  expect([finds(page, page), finds(page, "web")]).toEqual([true, false]);
});
