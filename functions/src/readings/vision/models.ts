import { readFile } from 'node:fs/promises';

import { loadAndCompile, Tensor } from '@litertjs/core';

import type { RgbImage } from './image';
import { startLiteRt } from './liteRt';
import { cropRegion, type Region } from './region';

export type Model = {
  inputSizePx: number;
  /** Returns the model's output tensors for one region of image. Keeps no state between calls. */
  runInference(image: RgbImage, region: Region): Promise<Float32Array[]>;
};

type ModelSource = {
  readBytes(): Promise<Uint8Array>;
  inputSizePx: number;
  /** The input value of black. White is 1. */
  minInputValue: number;
};

type PackedFile = { filename: string; start: number; end: number };

/** Shares one result among all callers. A failure is not cached, so the next call retries. */
function loadOnce<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let promise: Promise<Value> | undefined;
  return () => {
    promise ??= load().catch((error: unknown) => {
      promise = undefined;
      throw error;
    });
    return promise;
  };
}

const ensureLiteRt = loadOnce(startLiteRt);

/** Reads a file from a MediaPipe archive, whose loader script lists the byte range of each file. */
async function readPackedFile(solutionName: string, fileName: string): Promise<Uint8Array> {
  const archivePath = `@mediapipe/${solutionName}/${solutionName}_solution_packed_assets`;
  const loaderScript = await readFile(require.resolve(`${archivePath}_loader.js`), 'utf8');
  const files: PackedFile[] = JSON.parse(/"files": (\[.*?\])/.exec(loaderScript)?.[1] ?? '[]');
  const file = files.find(({ filename }) => filename.endsWith(`/${fileName}`));
  if (!file) {
    throw new Error(`${archivePath} does not contain fileName ${fileName}`);
  }
  const archive = await readFile(require.resolve(`${archivePath}.data`));
  return archive.subarray(file.start, file.end);
}

function defineModel({ readBytes, inputSizePx, minInputValue }: ModelSource): Model {
  const ensureCompiled = loadOnce(async () => {
    await ensureLiteRt();
    return loadAndCompile(new Uint8Array(await readBytes()), { accelerator: 'wasm' });
  });

  async function runInference(image: RgbImage, region: Region): Promise<Float32Array[]> {
    const compiledModel = await ensureCompiled();
    const values = cropRegion(image, region, inputSizePx).map(
      value => minInputValue + value * (1 - minInputValue),
    );
    const input = new Tensor(values, [1, inputSizePx, inputSizePx, 3]);
    let outputs: Tensor[] = [];
    try {
      outputs = await compiledModel.run(input);
      return outputs.map(output => new Float32Array(output.toTypedArray()));
    } finally {
      [input, ...outputs].forEach(tensor => tensor.delete());
    }
  }

  return { inputSizePx, runInference };
}

export const faceDetectionModel = defineModel({
  readBytes: () => readPackedFile('face_mesh', 'face_detection_short_range.tflite'),
  inputSizePx: 128,
  minInputValue: -1,
});

export const faceLandmarkModel = defineModel({
  readBytes: () => readPackedFile('face_mesh', 'face_landmark.tflite'),
  inputSizePx: 192,
  minInputValue: 0,
});

export const palmDetectionModel = defineModel({
  readBytes: () => readPackedFile('hands', 'palm_detection_full.tflite'),
  inputSizePx: 192,
  minInputValue: 0,
});

export const handLandmarkModel = defineModel({
  readBytes: () => readFile(require.resolve('@mediapipe/hands/hand_landmark_full.tflite')),
  inputSizePx: 224,
  minInputValue: 0,
});
