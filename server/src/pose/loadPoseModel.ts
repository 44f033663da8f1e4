import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { getModelFileName } from '@glowstep/core/pose/model';
import { runCompiledModel } from '@glowstep/core/pose/runCompiledModel';
import type { ModelRunner } from '@glowstep/core/pose/trackFrame';

const require = createRequire(import.meta.url);
const WASM_DIRECTORY = path.join(path.dirname(require.resolve('@litertjs/core/package.json')), 'wasm');
const GUIDE_MODEL_PATH = path.join(import.meta.dirname, '../../assets/models', getModelFileName('heavy'));

let guideModel: Promise<ModelRunner> | undefined;

/** Emscripten's loader supports Node as CommonJS, but is published inside an ES module package. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname'], { filename: scriptPath });
  Object.assign(globalThis, { ModuleFactory: runScript(require, WASM_DIRECTORY) });
}

function printLiteRtLog(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

/** While it loads, LiteRT.js needs the globals of a web worker, and warns that Node has no WebGPU. */
async function startLiteRt(): Promise<void> {
  const { warn } = console;
  console.warn = () => undefined;
  Object.assign(globalThis, { self: globalThis, importScripts, Module: { printErr: printLiteRtLog } });
  try {
    await loadLiteRt(WASM_DIRECTORY);
  } finally {
    console.warn = warn;
    Object.assign(globalThis, { self: undefined, importScripts: undefined });
  }
}

/** Loads a pruned model for the life of the process. Each run blocks the calling thread. */
export async function loadPoseModel(modelPath: string): Promise<ModelRunner> {
  await (getGlobalLiteRtPromise() ?? startLiteRt());
  const model = await loadAndCompile(await readFile(modelPath), { accelerator: 'wasm' });
  const [{ shape }] = model.getInputDetails();
  return (input) => runCompiledModel((tensor) => model.run(tensor), new Tensor(input, shape));
}

/** The heavy model, loaded once per process. A failed load is repeated by the next call. */
export function loadGuideModel(): Promise<ModelRunner> {
  guideModel ??= loadPoseModel(GUIDE_MODEL_PATH);
  guideModel.catch(() => (guideModel = undefined));
  return guideModel;
}
