import { ByteBuffer } from 'flatbuffers';

const INT_BYTES = 4;

/**
 * Edits a FlatBuffer in place. A `table` is a byte position and a `field` is an index in its schema.
 * Vectors can only shrink, so no offset moves and everything that is not edited stays as it was.
 */
export class FlatBufferEditor {
  readonly root: number;
  private readonly buffer: ByteBuffer;

  constructor(bytes: Uint8Array) {
    this.buffer = new ByteBuffer(bytes);
    this.root = this.buffer.__indirect(0);
  }

  readString(table: number, field: number): string {
    return String(this.buffer.__string(this.findField(table, field)));
  }

  readByte(table: number, field: number): number {
    return this.getFieldOffset(table, field) === 0 ? 0 : this.buffer.readInt8(this.findField(table, field));
  }

  writeByte(table: number, field: number, value: number): void {
    this.buffer.writeInt8(this.findField(table, field), value);
  }

  readInteger(table: number, field: number): number {
    return this.getFieldOffset(table, field) === 0 ? 0 : this.buffer.readInt32(this.findField(table, field));
  }

  writeInteger(table: number, field: number, value: number): void {
    this.buffer.writeInt32(this.findField(table, field), value);
  }

  readBytes(table: number, field: number): Uint8Array {
    const { start, length } = this.findVector(table, field);
    return this.buffer.bytes().subarray(start, start + length);
  }

  writeBytes(table: number, field: number, bytes: Uint8Array): void {
    this.buffer.bytes().set(bytes, this.shrinkVector(table, field, bytes.length));
  }

  readIntegers(table: number, field: number): number[] {
    const { start, length } = this.findVector(table, field);
    return Array.from({ length }, (_, index) => this.buffer.readInt32(start + index * INT_BYTES));
  }

  writeIntegers(table: number, field: number, values: number[]): void {
    const start = this.shrinkVector(table, field, values.length);
    values.forEach((value, index) => this.buffer.writeInt32(start + index * INT_BYTES, value));
  }

  /** A vector of tables holds the distance from each element to its table. */
  readTables(table: number, field: number): number[] {
    const { start } = this.findVector(table, field);
    return this.readIntegers(table, field).map((distance, index) => start + index * INT_BYTES + distance);
  }

  writeTables(table: number, field: number, tables: number[]): void {
    const { start } = this.findVector(table, field);
    const distances = tables.map((position, index) => position - (start + index * INT_BYTES));
    this.writeIntegers(table, field, distances);
  }

  /** 0 for a field that is not stored, as is the case for a number that is 0. */
  private getFieldOffset(table: number, field: number): number {
    // A vtable starts with two 16-bit sizes, followed by one 16-bit offset per field.
    return this.buffer.__offset(table, 4 + field * 2);
  }

  private findField(table: number, field: number): number {
    const offset = this.getFieldOffset(table, field);
    if (offset === 0) throw new Error(`The table at byte ${table} has no field ${field}.`);
    return table + offset;
  }

  private findVector(table: number, field: number): { start: number; length: number } {
    const position = this.findField(table, field);
    return { start: this.buffer.__vector(position), length: this.buffer.__vector_len(position) };
  }

  /** Returns the position of the vector's first element. */
  private shrinkVector(table: number, field: number, newLength: number): number {
    const { start, length } = this.findVector(table, field);
    if (newLength > length) throw new Error(`A vector of length ${length} cannot grow to ${newLength}.`);
    this.buffer.writeInt32(start - INT_BYTES, newLength);
    return start;
  }
}
