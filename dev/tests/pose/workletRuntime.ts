import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction, createContext, runInContext } from 'node:vm';
import { transformFileSync } from '@babel/core';

const CLIENT_DIRECTORY = path.join(import.meta.dirname, '../../../client');
const BABEL_OPTIONS = {
  cwd: CLIENT_DIRECTORY,
  caller: { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes', isDev: false },
};

function scheduleOnRN(callback, ...args) {
  callback.remoteFunction(...structuredClone(args));
}

/** Evaluates a module of the client, and its imports, as the app's Babel configuration compiles them for phones. */
export function loadPhoneModule(modulePath, modules = new Map()) {
  const filePath = path.resolve(CLIENT_DIRECTORY, modulePath);
  if (modules.has(filePath)) return modules.get(filePath);
  const nodeRequire = createRequire(filePath);

  function requireModule(specifier) {
    if (specifier === 'react-native-worklets') return { scheduleOnRN };
    const importedPath = nodeRequire.resolve(specifier.startsWith('.') ? `${specifier}.ts` : specifier);
    return importedPath.endsWith('.ts') ? loadPhoneModule(importedPath, modules) : nodeRequire(specifier);
  }

  const exports = {};
  modules.set(filePath, exports);
  const { code } = transformFileSync(filePath, BABEL_OPTIONS);
  compileFunction(code, ['exports', 'require'], { filename: filePath })(exports, requireModule);
  return exports;
}

/**
 * Copies a worklet to a separate JavaScript context as react-native-worklets does: from the source text
 * and the closure that the Babel plugin extracted. A function that is not a worklet cannot be called there.
 * A native object, marked `isHybridObject`, is shared.
 */
export function copyToWorkletRuntime(value, context = createContext()) {
  if (value === scheduleOnRN || value?.isHybridObject) return value;
  if (typeof value === 'function' && value.__workletHash) {
    const worklet = { __closure: copyToWorkletRuntime(value.__closure, context) };
    return runInContext(`(${value.__initData.code})`, context).bind(worklet);
  }
  if (typeof value === 'function') return { remoteFunction: value };
  if (value?.constructor !== Object) return structuredClone(value);
  return Object.fromEntries(
    Object.entries(value).map(([key, member]) => [key, copyToWorkletRuntime(member, context)]),
  );
}
