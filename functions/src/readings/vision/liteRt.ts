import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { compileFunction } from 'node:vm';

import { loadLiteRt } from '@litertjs/core';

/**
 * Starts LiteRT's WebAssembly runtime in Node. Call it once per process.
 *
 * LiteRT's loader supports only pages and Web Workers. In a worker it calls importScripts and then
 * reads self.ModuleFactory, so both globals exist here until the loader settles. The script itself
 * supports Node, but it is CommonJS inside an ES module package, which require() refuses.
 */
export async function startLiteRt(): Promise<void> {
  const scriptPath = require.resolve('@litertjs/core/wasm/litert_wasm_compat_internal.js');
  const evaluateScript = compileFunction(
    await readFile(scriptPath, 'utf8'),
    ['module', 'exports', 'require', '__filename', '__dirname'],
    { filename: scriptPath },
  );
  const script = { exports: {} };
  evaluateScript(
    script,
    script.exports,
    createRequire(scriptPath),
    scriptPath,
    dirname(scriptPath),
  );

  const workerGlobals = {
    self: { ModuleFactory: script.exports, Module: {} },
    importScripts: (): void => undefined,
  };
  Object.assign(globalThis, workerGlobals);
  try {
    await loadLiteRt(scriptPath);
  } finally {
    Object.keys(workerGlobals).forEach(name => Reflect.deleteProperty(globalThis, name));
  }
}
