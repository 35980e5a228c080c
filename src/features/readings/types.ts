export const PHOTO_READING_KINDS = ['palm', 'face'] as const;
export type PhotoReadingKind = (typeof PHOTO_READING_KINDS)[number];

export const PALM_LINES = ['heart_line', 'head_line', 'life_line'] as const;
export type PalmLine = (typeof PALM_LINES)[number];

/** Why a valid JPEG cannot be read. The reading fails, and its text asks for a retake. */
export type RetakeReason =
  | 'no_face'
  | 'multiple_faces'
  | 'face_too_small'
  | 'face_cropped'
  | 'face_turned'
  | 'face_tilted'
  | 'no_hand'
  | 'hand_too_small'
  | 'hand_cropped'
  | 'fingers_curled'
  | 'back_of_hand';

/** The values of details.reason in submitReading's invalid-argument error. */
export type InvalidPhotoReason = 'file_too_large' | 'too_many_pixels' | 'not_jpeg' | 'corrupt_file';

/** A polyline. x and y are fractions of the upright photo's width and height. */
export type OverlayPath = {
  feature: 'outline' | 'measurement' | PalmLine;
  points: { x: number; y: number }[];
};

export type ReadingOverlay = {
  /** The upright photo's width divided by its height. */
  aspectRatio: number;
  paths: OverlayPath[];
};

export type SubmitReadingRequest = {
  kind: PhotoReadingKind;
  /** A JPEG in base64. */
  image: string;
  language: string;
  /** A UUID, which becomes the ID of the reading document. */
  requestId: string;
  /** Epoch ms. No debit commits after it. */
  expiresAt: number;
};

export type ReadingResult = {
  status: 'done' | 'failed';
  /** The reading, or the request for a retake. Null after an interrupted attempt. */
  text: string | null;
  failureReason: RetakeReason | 'interrupted' | null;
};

export type SubmitReadingResponse = {
  reading: ReadingResult;
  pointBalance: number;
  /** Never stored, so it is null for a repeated requestId as well as for a failed reading. */
  overlay: ReadingOverlay | null;
};
