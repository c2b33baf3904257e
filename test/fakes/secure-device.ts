/** The secure store and the biometrics that gate it. */
export class FakeSecureDevice {
  items = new Map<string, { value: string; enrolment?: number }>();
  level = "strong";
  /** Raise it to stand for a new fingerprint. */
  enrolment = 1;
  /** Whether the user passes the biometric prompt. */
  approves = true;
  prompts = 0;

  async support() {
    return this.level;
  }

  async confirm() {
    this.prompts++;
    return this.approves;
  }

  async get(key, gate?) {
    const item = this.items.get(key);
    if (item?.enrolment === undefined) return item?.value ?? null;
    if (item.enrolment !== this.enrolment) return null;
    if (!gate || !(await this.confirm())) throw new Error("User canceled the authentication");
    return item.value;
  }

  async set(key, value, gate?) {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key");
    if (gate && !(await this.confirm())) throw new Error("User canceled the authentication");
    this.items.set(key, { value, enrolment: gate && this.enrolment });
  }

  async remove(key) {
    this.items.delete(key);
  }
}
