import { FlatBufferEditor } from './FlatBufferEditor';

/** Field indices and enum values in TensorFlow Lite's schema.fbs. */
const FIELD = {
  modelOperatorCodes: 1,
  modelSubgraphs: 2,
  modelBuffers: 4,
  operatorCodeBuiltin: 0,
  subgraphTensors: 0,
  subgraphOutputs: 2,
  subgraphOperators: 3,
  tensorShape: 0,
  tensorType: 1,
  tensorBuffer: 2,
  tensorName: 3,
  operatorCodeIndex: 0,
  operatorInputs: 1,
  operatorOutputs: 2,
  operatorOptionsType: 3,
  bufferData: 0,
};
const OPERATOR_TYPES: Partial<Record<number, OperatorType>> = { 3: 'convolution', 34: 'pad' };
const TYPE_INT32 = 2;
const OPTIONS_NONE = 0;

type OperatorType = 'convolution' | 'pad' | 'other';

/** `inputs` and `output` are tensor indices. */
export interface Operator {
  position: number;
  type: OperatorType;
  inputs: number[];
  output: number;
}

/** Edits the first subgraph of a .tflite file in place. */
export class TfliteFile {
  private readonly editor: FlatBufferEditor;
  private readonly subgraph: number;
  private readonly tensors: number[];
  /** Indexed by an operator's code index. */
  private readonly operatorTypes: OperatorType[];

  constructor(bytes: Uint8Array) {
    this.editor = new FlatBufferEditor(bytes);
    [this.subgraph] = this.editor.readTables(this.editor.root, FIELD.modelSubgraphs);
    this.tensors = this.editor.readTables(this.subgraph, FIELD.subgraphTensors);
    this.operatorTypes = this.editor
      .readTables(this.editor.root, FIELD.modelOperatorCodes)
      .map((code) => OPERATOR_TYPES[this.editor.readByte(code, FIELD.operatorCodeBuiltin)] ?? 'other');
  }

  findTensor(name: string): number {
    const index = this.tensors.findIndex(
      (tensor) => this.editor.readString(tensor, FIELD.tensorName) === name,
    );
    if (index < 0) throw new Error(`The model has no tensor named ${name}.`);
    return index;
  }

  findProducer(tensorIndex: number): Operator {
    const producer = this.getOperators().find(({ output }) => output === tensorIndex);
    if (!producer) throw new Error(`No operator produces tensor ${tensorIndex}.`);
    return producer;
  }

  getShape(tensorIndex: number): number[] {
    return this.editor.readIntegers(this.tensors[tensorIndex], FIELD.tensorShape);
  }

  setShape(tensorIndex: number, shape: number[]): void {
    this.editor.writeIntegers(this.tensors[tensorIndex], FIELD.tensorShape, shape);
  }

  getData(tensorIndex: number): Uint8Array {
    return this.editor.readBytes(this.findBuffer(tensorIndex), FIELD.bufferData);
  }

  setData(tensorIndex: number, data: Uint8Array): void {
    this.editor.writeBytes(this.findBuffer(tensorIndex), FIELD.bufferData, data);
  }

  /** Overwrites a constant tensor of any type with int32 `values`. */
  setIntegers(tensorIndex: number, shape: number[], values: number[]): void {
    this.editor.writeByte(this.tensors[tensorIndex], FIELD.tensorType, TYPE_INT32);
    this.setShape(tensorIndex, shape);
    this.setData(tensorIndex, new Uint8Array(Int32Array.from(values).buffer));
  }

  setOutputs(tensorIndices: number[]): void {
    this.editor.writeIntegers(this.subgraph, FIELD.subgraphOutputs, tensorIndices);
  }

  /** In execution order. */
  getOperators(): Operator[] {
    return this.editor.readTables(this.subgraph, FIELD.subgraphOperators).map((position) => ({
      position,
      type: this.operatorTypes[this.editor.readInteger(position, FIELD.operatorCodeIndex)],
      inputs: this.editor.readIntegers(position, FIELD.operatorInputs),
      output: this.editor.readIntegers(position, FIELD.operatorOutputs)[0],
    }));
  }

  setOperators(operators: Operator[]): void {
    const tables = operators.map(({ position }) => position);
    this.editor.writeTables(this.subgraph, FIELD.subgraphOperators, tables);
  }

  setInputs({ position }: Operator, tensorIndices: number[]): void {
    this.editor.writeIntegers(position, FIELD.operatorInputs, tensorIndices);
  }

  convertToPad({ position }: Operator): void {
    this.editor.writeInteger(position, FIELD.operatorCodeIndex, this.operatorTypes.indexOf('pad'));
    this.editor.writeByte(position, FIELD.operatorOptionsType, OPTIONS_NONE);
  }

  private findBuffer(tensorIndex: number): number {
    const bufferIndex = this.editor.readInteger(this.tensors[tensorIndex], FIELD.tensorBuffer);
    return this.editor.readTables(this.editor.root, FIELD.modelBuffers)[bufferIndex];
  }
}
