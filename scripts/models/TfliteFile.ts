import { ByteBuffer } from 'flatbuffers';

/** Field indices in TensorFlow Lite's schema.fbs. */
const FIELD = {
  modelSubgraphs: 2,
  modelBuffers: 4,
  subgraphTensors: 0,
  subgraphOutputs: 2,
  subgraphOperators: 3,
  tensorShape: 0,
  tensorBuffer: 2,
  tensorName: 3,
  operatorInputs: 1,
  operatorOutputs: 2,
  bufferData: 0,
};
const INT_BYTES = 4;

/** `inputs` and `outputs` are tensor indices. */
export interface Operator {
  position: number;
  inputs: number[];
  outputs: number[];
}

interface Vector {
  start: number;
  length: number;
}

/**
 * Edits the first subgraph of a .tflite FlatBuffer in place. Vectors can only shrink, so no offset moves
 * and everything that is not edited stays as published.
 */
export class TfliteFile {
  private readonly buffer: ByteBuffer;
  private readonly subgraph: number;
  private readonly tensors: number[];
  private readonly dataBuffers: number[];

  constructor(bytes: Uint8Array) {
    this.buffer = new ByteBuffer(bytes);
    const model = this.buffer.__indirect(0);
    [this.subgraph] = this.readTables(model, FIELD.modelSubgraphs);
    this.tensors = this.readTables(this.subgraph, FIELD.subgraphTensors);
    this.dataBuffers = this.readTables(model, FIELD.modelBuffers);
  }

  findTensor(name: string): number {
    const index = this.tensors.findIndex(
      (tensor) => this.buffer.__string(this.findField(tensor, FIELD.tensorName)) === name,
    );
    if (index < 0) throw new Error(`The model has no tensor named ${name}.`);
    return index;
  }

  getShape(tensorIndex: number): number[] {
    return this.readIntegers(this.tensors[tensorIndex], FIELD.tensorShape);
  }

  setShape(tensorIndex: number, shape: number[]): void {
    this.writeIntegers(this.tensors[tensorIndex], FIELD.tensorShape, shape);
  }

  getData(tensorIndex: number): Uint8Array {
    const { start, length } = this.findData(tensorIndex);
    return this.buffer.bytes().subarray(start, start + length);
  }

  setData(tensorIndex: number, data: Uint8Array): void {
    const vector = this.findData(tensorIndex);
    this.shrinkVector(vector, data.length);
    this.buffer.bytes().set(data, vector.start);
  }

  setOutputs(tensorIndices: number[]): void {
    this.writeIntegers(this.subgraph, FIELD.subgraphOutputs, tensorIndices);
  }

  /** In execution order. */
  getOperators(): Operator[] {
    return this.readTables(this.subgraph, FIELD.subgraphOperators).map((position) => ({
      position,
      inputs: this.readIntegers(position, FIELD.operatorInputs),
      outputs: this.readIntegers(position, FIELD.operatorOutputs),
    }));
  }

  setOperators(operators: Operator[]): void {
    const { start } = this.findVector(this.subgraph, FIELD.subgraphOperators);
    const offsets = operators.map(({ position }, index) => position - (start + index * INT_BYTES));
    this.writeIntegers(this.subgraph, FIELD.subgraphOperators, offsets);
  }

  private findField(table: number, field: number): number {
    // A vtable starts with two 16-bit sizes, followed by one 16-bit offset per field.
    const offset = this.buffer.__offset(table, 4 + field * 2);
    if (offset === 0) throw new Error(`The table at byte ${table} has no field ${field}.`);
    return table + offset;
  }

  private findVector(table: number, field: number): Vector {
    const position = this.findField(table, field);
    return { start: this.buffer.__vector(position), length: this.buffer.__vector_len(position) };
  }

  private findData(tensorIndex: number): Vector {
    const bufferIndex = this.buffer.readUint32(this.findField(this.tensors[tensorIndex], FIELD.tensorBuffer));
    return this.findVector(this.dataBuffers[bufferIndex], FIELD.bufferData);
  }

  private shrinkVector({ start, length }: Vector, newLength: number): void {
    if (newLength > length) throw new Error(`A vector of length ${length} cannot grow to ${newLength}.`);
    this.buffer.writeInt32(start - INT_BYTES, newLength);
  }

  private getElementPositions(table: number, field: number): number[] {
    const { start, length } = this.findVector(table, field);
    return Array.from({ length }, (_, index) => start + index * INT_BYTES);
  }

  private readTables(table: number, field: number): number[] {
    return this.getElementPositions(table, field).map((position) => this.buffer.__indirect(position));
  }

  private readIntegers(table: number, field: number): number[] {
    return this.getElementPositions(table, field).map((position) => this.buffer.readInt32(position));
  }

  private writeIntegers(table: number, field: number, values: number[]): void {
    const vector = this.findVector(table, field);
    this.shrinkVector(vector, values.length);
    values.forEach((value, index) => this.buffer.writeInt32(vector.start + index * INT_BYTES, value));
  }
}
