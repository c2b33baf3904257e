// xterm.js searches these two strings as it loads, even when it is headless, and React Native's `navigator` has neither.
const { navigator } = globalThis as { navigator?: { userAgent?: string; platform?: string } };
if (navigator) {
  navigator.userAgent ??= "";
  navigator.platform ??= "";
}

export {};
