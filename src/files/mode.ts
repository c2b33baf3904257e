import type { RemoteStat } from "~/ssh/sftp";

const SPECIAL_MASK = 0o7000;

export const specialBits = { setuid: 0o4000, setgid: 0o2000, sticky: 0o1000 };

export const permissionBits = {
  owner: { read: 0o400, write: 0o200, execute: 0o100 },
  group: { read: 0o040, write: 0o020, execute: 0o010 },
  others: { read: 0o004, write: 0o002, execute: 0o001 },
};

const KIND_LETTERS = { file: "-", directory: "d", symlink: "l", special: "?" };

/** As `ls -l` writes it: `drwxr-sr-x`. */
export function formatMode({ kind, mode }: Pick<RemoteStat, "kind" | "mode">): string {
  const triple = ({ read, write, execute }: typeof permissionBits.owner, special: number, marks: string) => {
    const [off, on] = mode & special ? marks : "-x";
    return `${mode & read ? "r" : "-"}${mode & write ? "w" : "-"}${mode & execute ? on : off}`;
  };
  return (
    KIND_LETTERS[kind] +
    triple(permissionBits.owner, specialBits.setuid, "Ss") +
    triple(permissionBits.group, specialBits.setgid, "Ss") +
    triple(permissionBits.others, specialBits.sticky, "Tt")
  );
}

export function formatOctal(mode: number): string {
  return mode.toString(8).padStart(4, "0");
}

/** Three digits keep the setuid, setgid and sticky bits of `current`, and four set them. Undefined for anything else. */
export function parseOctal(text: string, current: number): number | undefined {
  const digits = text.trim();
  if (!/^[0-7]{3,4}$/.test(digits)) return undefined;
  return parseInt(digits, 8) | (digits.length === 3 ? current & SPECIAL_MASK : 0);
}

/** `wanted`, except that a special bit which the user left as it was `shown` stays as it is `now`. */
export function keepSpecialBits(wanted: number, shown: number, now: number): number {
  const untouched = ~(wanted ^ shown) & SPECIAL_MASK;
  return (wanted & ~untouched) | (now & untouched);
}
