/** This class reads the data types of RFC 4251. Reading past the end throws a `RangeError`. */
export class WireReader {
  offset = 0;
  private readonly view: DataView;

  constructor(private readonly data: Uint8Array) {
    this.view = new DataView(data.buffer, data.byteOffset, data.length);
  }

  get atEnd(): boolean {
    return this.offset === this.data.length;
  }

  uint32(): number {
    this.offset += 4;
    return this.view.getUint32(this.offset - 4);
  }

  /** A number above 2^53 is rounded. */
  uint64(): number {
    return this.uint32() * 2 ** 32 + this.uint32();
  }

  /** Reads a `string` or an `mpint`. */
  bytes(): Uint8Array {
    const length = this.uint32();
    this.offset += length;
    if (this.offset > this.data.length) throw new RangeError("The data is cut off");
    return this.data.subarray(this.offset - length, this.offset);
  }

  text(): string {
    return new TextDecoder().decode(this.bytes());
  }
}
