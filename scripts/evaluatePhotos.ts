/**
 * Measures photo acceptance, latency and memory, and exits with 1 if a target is missed.
 * Usage: npm run eval:photos -- <directory with face/, palm/, hand_back/ and negative/>
 */
import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { analyzePhoto } from '../functions/src/readings/analyzePhoto';
import { composeReading } from '../functions/src/readings/composeReading';
import { decodePhoto, validatePhoto } from '../functions/src/readings/vision/decodePhoto';
import { PHOTO_READING_KINDS, type PhotoReadingKind } from '../src/features/readings';

/** The kind of reading that must accept each label. Every other pairing must accept nothing. */
const ACCEPTING_KIND_BY_LABEL: Record<string, PhotoReadingKind | null> = {
  palm: 'palm',
  face: 'face',
  hand_back: null,
  negative: null,
};
const MIN_ACCEPTANCE_RATE: Record<PhotoReadingKind, number> = { face: 0.9, palm: 1 };
const MAX_WARM_MS = 1500;
const MAX_COLD_MS = 6000;
const MAX_MEMORY_MIB = 512;

const VARIANTS: Record<string, (photo: Sharp) => Sharp> = {
  original: photo => photo,
  mirrored: photo => photo.flop(),
  exifRotated: photo => photo.rotate(270).withMetadata({ orientation: 6 }),
};

type Trial = { isAccepted: boolean; durationMs: number; finishedAtMs: number };
type Check = { name: string; measured: string; target: string; isMet: boolean };

async function runTrials(
  paths: string[],
  kind: PhotoReadingKind,
  isAcceptanceExpected: boolean,
): Promise<Trial[]> {
  const trials: Trial[] = [];
  for (const path of paths) {
    for (const [variant, transform] of Object.entries(VARIANTS)) {
      const jpeg = await transform(sharp(path).autoOrient()).jpeg().toBuffer();
      const startedAtMs = performance.now();
      const image = await decodePhoto(await validatePhoto(jpeg.toString('base64')));
      const { failureReason } = composeReading(await analyzePhoto(kind, image), 'en');
      const finishedAtMs = performance.now();
      const isAccepted = failureReason === null;
      if (isAccepted !== isAcceptanceExpected) {
        console.log(`${path} (${variant}) as ${kind}: ${failureReason ?? 'accepted'}`);
      }
      trials.push({ isAccepted, durationMs: finishedAtMs - startedAtMs, finishedAtMs });
    }
  }
  return trials;
}

function checkAcceptance(label: string, kind: PhotoReadingKind, trials: Trial[]): Check {
  const acceptedCount = trials.filter(({ isAccepted }) => isAccepted).length;
  const result = {
    name: `${label} accepted as ${kind}`,
    measured: `${acceptedCount} of ${trials.length}`,
  };
  if (ACCEPTING_KIND_BY_LABEL[label] !== kind) {
    return { ...result, target: '0', isMet: acceptedCount === 0 };
  }
  const minCount = Math.ceil(trials.length * MIN_ACCEPTANCE_RATE[kind]);
  return { ...result, target: `>= ${minCount}`, isMet: acceptedCount >= minCount };
}

function checkLimit(name: string, value: number, limit: number): Check {
  return { name, measured: value.toFixed(0), target: `< ${limit}`, isMet: value < limit };
}

function checkResources([coldTrial, ...warmTrials]: Trial[]): Check[] {
  const durationsMs = warmTrials.map(({ durationMs }) => durationMs).sort((a, b) => a - b);
  return [
    checkLimit('process start to first reading, ms', coldTrial.finishedAtMs, MAX_COLD_MS),
    checkLimit('warm median, ms', durationsMs[Math.floor(durationsMs.length / 2)], MAX_WARM_MS),
    checkLimit('warm maximum, ms', Math.max(...durationsMs), MAX_WARM_MS),
    checkLimit('peak memory, MiB', process.resourceUsage().maxRSS / 1024, MAX_MEMORY_MIB),
  ];
}

function listPhotos(directory: string, label: string): string[] {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => dirname(path) === label && /\.jpe?g$/i.test(path))
    .map(path => join(directory, path));
  if (paths.length === 0) {
    throw new Error(`${join(directory, label)} contains no JPEG file`);
  }
  return paths;
}

async function evaluatePhotos(directory: string | undefined): Promise<void> {
  if (!directory) {
    throw new Error('Usage: npm run eval:photos -- <directory>');
  }
  const checks: Check[] = [];
  const allTrials: Trial[] = [];
  for (const [label, acceptingKind] of Object.entries(ACCEPTING_KIND_BY_LABEL)) {
    for (const kind of PHOTO_READING_KINDS) {
      const trials = await runTrials(listPhotos(directory, label), kind, kind === acceptingKind);
      checks.push(checkAcceptance(label, kind, trials));
      allTrials.push(...trials);
    }
  }
  checks.push(...checkResources(allTrials));
  console.table(checks);
  process.exitCode = checks.every(({ isMet }) => isMet) ? 0 : 1;
}

evaluatePhotos(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
