// The server enforces the same limits.
export const MAX_CLIP_SECONDS = 60;
export const MAX_UPLOAD_BYTES = 500_000_000;
export const MAX_CAPTION_LENGTH = 300;
export const MAX_COMMENT_LENGTH = 300;
export const MAX_LAYER_COUNT = 20;
export const MAX_LAYER_TEXT_LENGTH = 120;
export const MIN_LAYER_SCALE = 0.25;
export const MAX_LAYER_SCALE = 4;
export const MAX_SOUND_NAME_LENGTH = 40;
