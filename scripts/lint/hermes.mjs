// Node and Chromium have all of these, so no test would notice their use.
const notInHermes = "Hermes does not have this.";
const notInReactNative = "React Native's AbortSignal has only `aborted` and its event: no reason or throwIfAborted.";

const missingStatics = {
  Array: ["fromAsync"],
  Intl: ["DisplayNames", "DurationFormat", "ListFormat", "PluralRules", "RelativeTimeFormat", "Segmenter"],
  Map: ["groupBy"],
  Object: ["groupBy"],
  Promise: ["withResolvers"],
};

export const hermesGlobals = ["Atomics", "FinalizationRegistry", "SharedArrayBuffer", "WebAssembly"].map((name) => ({
  name,
  message: notInHermes,
}));

export const hermesProperties = [
  { property: "toSorted", message: notInHermes },
  ...Object.entries(missingStatics).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message: notInHermes })),
  ),
  // Expo adds AbortSignal.any and AbortSignal.timeout.
  { object: "AbortSignal", property: "abort", message: notInReactNative },
  { property: "throwIfAborted", message: notInReactNative },
];

export const hermesSyntax = [
  {
    selector:
      "CallExpression[callee.property.name='addEventListener'] > ObjectExpression > Property[key.name='signal']",
    message: "React Native's AbortSignal ignores this option, and so keeps the listener.",
  },
  {
    selector:
      "MemberExpression[property.name='reason']:matches([object.name=/signal$/i], [object.property.name=/signal$/i])",
    message: notInReactNative,
  },
];
