import { getDistance, type Point } from '../geometry';
import { projectPoint, type RgbImage } from './image';
import type { Model } from './models';
import { getRegionFrame, type Region } from './region';

const ANCHOR_LAYERS = [
  { stridePx: 8, anchorsPerCell: 2 },
  { stridePx: 16, anchorsPerCell: 6 },
];
/** The detectors miss a subject that fills the photo, so a second pass pads the photo. */
const PADDING_SCALES = [1, 1.6];
const BOX_VALUE_COUNT = 4;

export type Detection = { score: number; center: Point; sizePx: number; keypoints: Point[] };

export function convertLogitToProbability(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** Returns the anchor centers in input pixels, in the order of the model's output rows. */
function createAnchors(inputSizePx: number): Point[] {
  return ANCHOR_LAYERS.flatMap(({ stridePx, anchorsPerCell }) => {
    const columnCount = inputSizePx / stridePx;
    return Array.from({ length: columnCount ** 2 * anchorsPerCell }, (_, index) => {
      const cellIndex = Math.floor(index / anchorsPerCell);
      return {
        x: ((cellIndex % columnCount) + 0.5) * stridePx,
        y: (Math.floor(cellIndex / columnCount) + 0.5) * stridePx,
      };
    });
  });
}

async function runDetector(
  model: Model,
  image: RgbImage,
  region: Region,
  minScore: number,
): Promise<Detection[]> {
  const { inputSizePx } = model;
  const [regressors, logits] = await model.runInference(image, region);
  const rowLength = regressors.length / logits.length;
  const frame = getRegionFrame(region);

  return createAnchors(inputSizePx).flatMap((anchor, anchorIndex) => {
    const score = convertLogitToProbability(logits[anchorIndex]);
    if (score < minScore) {
      return [];
    }
    // A row is center x, center y, width, height, then x and y of each keypoint.
    const row = regressors.subarray(anchorIndex * rowLength);
    const readPoint = (offset: number): Point =>
      projectPoint(
        frame,
        (anchor.x + row[offset]) / inputSizePx,
        (anchor.y + row[offset + 1]) / inputSizePx,
      );
    return {
      score,
      center: readPoint(0),
      sizePx: (Math.max(row[2], row[3]) / inputSizePx) * region.sizePx,
      keypoints: Array.from({ length: (rowLength - BOX_VALUE_COUNT) / 2 }, (_, index) =>
        readPoint(BOX_VALUE_COUNT + 2 * index),
      ),
    };
  });
}

/** Keeps the best detection of each subject (non-maximum suppression). */
function suppressOverlaps(detections: Detection[]): Detection[] {
  const subjects: Detection[] = [];
  for (const detection of [...detections].sort((a, b) => b.score - a.score)) {
    if (
      subjects.every(({ center, sizePx }) => getDistance(center, detection.center) > sizePx / 2)
    ) {
      subjects.push(detection);
    }
  }
  return subjects;
}

/** Returns one detection per subject, highest score first. */
export async function detectSubjects(
  model: Model,
  image: RgbImage,
  minScore: number,
): Promise<Detection[]> {
  const center = { x: image.width / 2, y: image.height / 2 };
  for (const scale of PADDING_SCALES) {
    const sizePx = Math.max(image.width, image.height) * scale;
    const detections = await runDetector(
      model,
      image,
      { center, sizePx, rotationRadians: 0 },
      minScore,
    );
    if (detections.length > 0) {
      return suppressOverlaps(detections);
    }
  }
  return [];
}
