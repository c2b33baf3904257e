import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from "node:crypto";
import { Emitter } from "../../src/utils/emitter";
import { FakeCrashReporter } from "./crash-reporter";
import { FakeDeviceFiles } from "./device-files";
import { FakeSecureDevice } from "./secure-device";
import { FakeTransport } from "./transport";

export class MemoryKeyValue {
  entries = new Map<string, string>();
  keys = () => [...this.entries.keys()];
  get = (key) => this.entries.get(key);
  set = (key, value) => void this.entries.set(key, value);
  remove = (key) => void this.entries.delete(key);
  clear = () => this.entries.clear();
}

const cipher = {
  randomId: () => randomUUID(),
  randomBytes: (count) => new Uint8Array(randomBytes(count)),
  sha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
  async seal(key, plain) {
    const nonce = randomBytes(12);
    const aes = createCipheriv("aes-256-gcm", key, nonce);
    return new Uint8Array(Buffer.concat([nonce, aes.update(plain), aes.final(), aes.getAuthTag()]));
  },
  async open(key, sealed) {
    const aes = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, 12)).setAuthTag(sealed.subarray(-16));
    return new Uint8Array(Buffer.concat([aes.update(sealed.subarray(12, -16)), aes.final()]));
  },
};

/** A device in memory. `network.emit` and `activity.emit` stand for the system's events. */
export function createFakeServices(overrides = {}) {
  const device = new FakeSecureDevice();
  return {
    transport: new FakeTransport(),
    keyValue: new MemoryKeyValue(),
    secrets: device,
    biometrics: device,
    cipher,
    files: new FakeDeviceFiles(),
    network: new Emitter(),
    activity: new Emitter(),
    uptime: () => performance.now(),
    background: {
      suspends: false,
      notice: undefined,
      hold(notice) {
        this.notice = notice;
      },
      awake: false,
      keepAwake(awake) {
        this.awake = awake;
      },
      release() {
        this.notice = undefined;
        this.awake = false;
      },
    },
    notifications: {
      shown: new Map(),
      tapped: new Emitter(),
      timesAsked: 0,
      askPermission() {
        this.timesAsked++;
      },
      show(id, notice) {
        this.shown.set(id, notice);
      },
      dismiss(id) {
        this.shown.delete(id);
      },
      onOpen(listener) {
        this.tapped.subscribe(listener);
      },
    },
    display: {
      previewHidden: false,
      setColorScheme() {},
      setPreviewHidden(hidden) {
        this.previewHidden = hidden;
      },
    },
    PageView: () => null,
    crashReporter: new FakeCrashReporter(),
    ...overrides,
  };
}
