import { STEP_KEYS } from "../utils/tags";

const UNTITLED = "Untitled";

/** The id is also the file's name, and carries the time so that a file without a row can be dated. */
export const newId = (prefix) => `${prefix}_${Date.now()}_${Math.random().toString(36).slice(2, 8)}`;

const timeOf = (id) => new Date(Number(/_(\d{1,15})_/.exec(id)?.[1] ?? Date.now())).toISOString();

export const titleOrUntitled = (title) => title?.trim() || UNTITLED;

export function newShot({ id, path, width, height, pose = null, camera = "back", mirrored = false }) {
  return {
    id,
    fileUri: path,
    width,
    height,
    takenAt: timeOf(id),
    poseId: pose?.id ?? null,
    title: titleOrUntitled(pose?.title),
    subject: pose?.subject ?? null,
    situation: pose?.situation ?? null,
    bodyPosition: pose?.bodyPosition ?? null,
    shotType: "portrait",
    isSelfie: camera === "front",
    isFavorite: false,
    camera,
    mirrored: camera === "front" && mirrored,
    location: null,
    photosAssetId: null,
  };
}

export function newCustomPose({ id, path, width, height }) {
  return {
    id,
    builtIn: false,
    title: UNTITLED,
    subject: "solo",
    situation: "everyday",
    bodyPosition: "standing",
    keywords: [],
    referenceImage: path,
    referenceMirrored: false,
    width,
    height,
    recipePhotographer: "",
    recipeSubject: "",
    steps: Object.fromEntries(STEP_KEYS.map((key) => [key, ""])),
    extraSteps: [],
    sourceShotId: null,
    createdAt: timeOf(id),
    updatedAt: timeOf(id),
  };
}

/** The named fields that `values` sets, so that an edit can't touch a row's id, file or links. */
export const pickFields = (values, names) =>
  Object.fromEntries(names.filter((name) => values[name] !== undefined).map((name) => [name, values[name]]));

// These two return the same array when nothing matches, which spares the document a write.

export const patchWhere = (field, value, patch) => (rows) =>
  rows.some((row) => row[field] === value)
    ? rows.map((row) => (row[field] === value ? { ...row, ...patch(row) } : row))
    : rows;

export const dropWhere = (field, value) => (rows) =>
  rows.some((row) => row[field] === value) ? rows.filter((row) => row[field] !== value) : rows;
