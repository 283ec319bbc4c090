import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';

import type { ModelRunner } from '@/services/ModelRunner';
import { loadLiteRt } from '@litertjs/core';

import { compileModel } from '../shared/liteRtModel';

const MODEL_FILE = join(__dirname, '../../assets/models/page-edges.tflite');
const RUNTIME_FOLDER = join(dirname(require.resolve('@litertjs/core')), '../wasm/');

/** LiteRT expects a web worker, whose `importScripts` leaves a global `ModuleFactory` behind. */
function importScripts(file: string): void {
  const source = `${readFileSync(file, 'utf8')}; return ModuleFactory;`;
  const script = compileFunction(source, ['require', '__dirname']);
  const createModule = script(require, dirname(file));
  const withoutStartUpNotes = { printErr: () => {} };
  Object.assign(globalThis, { ModuleFactory: () => createModule(withoutStartUpNotes) });
}

async function load(): Promise<ModelRunner> {
  const { warn } = console;
  Object.assign(globalThis, { self: globalThis, importScripts });
  // It warns that Node has no WebGPU, which the model does not use.
  console.warn = () => {};
  await loadLiteRt(RUNTIME_FOLDER).finally(() => (console.warn = warn));
  // Left in place, it would make tesseract.js take Node for a web worker.
  Reflect.deleteProperty(globalThis, 'importScripts');
  return compileModel(new Uint8Array(readFileSync(MODEL_FILE)));
}

let model: Promise<ModelRunner> | undefined;

export function loadEdgeModel(): Promise<ModelRunner> {
  model ??= load();
  return model;
}
