import { ApiError } from '../../../services/api/ApiError';
import type { Api, UploadOptions } from '../../../services/api/createApi';
import type { DraftFiles } from '../../../services/native/draftFiles';
import type { Draft } from './draftStore';

export const DRAFT_FILE_MISSING = 'draft_file_missing';

/** Sends a draft to the server, and returns the id of the media that the server then processes. */
export async function uploadDraft(
  api: Api,
  draftFiles: DraftFiles,
  draft: Draft,
  options: Pick<UploadOptions, 'signal' | 'onProgress'>,
): Promise<string> {
  const uri = await draftFiles.getFileUri(draft.fileKey);
  if (uri === null) {
    throw new ApiError({ code: DRAFT_FILE_MISSING, detail: `draft file ${draft.fileKey} does not exist` });
  }
  const media = await api.upload('post', '/media', {
    ...options,
    file: { ...draft.media, uri },
    headers: { 'Idempotency-Key': draft.idempotencyKey },
    fields: {
      kind: draft.kind,
      caption: draft.kind === 'reel' ? draft.caption : '',
      overlay: JSON.stringify(draft.overlay),
      trimStartSeconds: String(draft.trimStartSeconds),
      ...(draft.sound && { soundId: draft.sound.id, soundMode: draft.soundMode }),
    },
  });
  return media.id;
}
