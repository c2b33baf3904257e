/** Keeps in memory whatever would have left the device. */
export class FakeCrashReporter {
  enabled = false;
  context = undefined;
  entries = [];

  async setEnabled(enabled) {
    this.enabled = enabled;
  }

  setContext(context) {
    this.context = context;
  }

  report(error, context) {
    this.entries.push({ error, context });
  }
}
