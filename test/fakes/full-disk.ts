/** Makes every write of `refusedKey` fail, as on a full disk. Returns the function that frees the disk. */
export function refuseWrites(keyValue, refusedKey) {
  const { set } = keyValue;
  keyValue.set = (key, value) => {
    if (key === refusedKey) throw new Error("The disk is full");
    set(key, value);
  };
  return () => void (keyValue.set = set);
}
