import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';
import type { DraftFiles } from '../../../services/native/draftFiles';
import type { LocalImage, LocalMedia, LocalVideo } from '../../../services/native/mediaPicker';
import { onSessionEnd } from '../../../store/session';
import { logError } from '../../../utils/logError';
import type { ClipKind, ClipOverlay, ClipSoundMode, Sound } from '../types';

export type DraftState =
  | { status: 'editing' }
  | { status: 'queued' }
  | { status: 'processing'; mediaId: string }
  | { status: 'failed'; errorCode: string };

/** A reel or story on this phone. It is kept until the server has published it. */
export interface Draft {
  id: string;
  /** Shared by every attempt, so that a retry after a lost response posts nothing twice. */
  idempotencyKey: string;
  kind: ClipKind;
  fileKey: string;
  media: Omit<LocalImage, 'uri'> | Omit<LocalVideo, 'uri'>;
  caption: string;
  overlay: ClipOverlay;
  sound: Sound | null;
  soundMode: ClipSoundMode;
  trimStartSeconds: number;
  createdAt: string;
  state: DraftState;
}

interface DraftStore {
  /** Oldest first. `UploadWorker` restores and persists them. */
  drafts: Draft[];
  /** The fraction sent of the one upload that is running. */
  activeUpload: { draftId: string; progress: number } | null;
  /** The reel that this phone published last, once the lists hold it. */
  publishedReelId: string | null;
}

const EMPTY_STORE: DraftStore = { drafts: [], activeUpload: null, publishedReelId: null };

export const useDraftStore = create<DraftStore>(() => EMPTY_STORE);

onSessionEnd(() => useDraftStore.setState(EMPTY_STORE));

/** Copies the file out of the temporary directory in which the camera or the picker left it. */
export async function createDraft(draftFiles: DraftFiles, kind: ClipKind, file: LocalMedia): Promise<Draft> {
  const { uri, ...media } = file;
  const draft: Draft = {
    id: createUuid(),
    idempotencyKey: createUuid(),
    kind,
    fileKey: await draftFiles.saveFile(file),
    media,
    caption: '',
    overlay: { filter: 'original', layers: [] },
    sound: null,
    soundMode: 'mix',
    trimStartSeconds: 0,
    createdAt: new Date().toISOString(),
    state: { status: 'editing' },
  };
  useDraftStore.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
  return draft;
}

export function updateDraft(draftId: string, change: Partial<Draft>): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === draftId ? { ...draft, ...change } : draft)),
  }));
}

export function deleteDraft(draftFiles: DraftFiles, draft: Pick<Draft, 'id' | 'fileKey'>): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draft.id) }));
  draftFiles
    .deleteFile(draft.fileKey)
    .catch((error) => logError(`deleting draft file ${draft.fileKey}`, error));
}
