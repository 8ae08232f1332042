import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { showToast } from '../../../components/ui/overlays';
import { ApiError, isNotFoundError, UNKNOWN } from '../../../services/api/ApiError';
import { useApi } from '../../../services/api/ApiProvider';
import { NOT_PERSISTED } from '../../../services/api/queryCache';
import { invalidateQueries } from '../../../services/api/queryKeys';
import { useDraftStorage } from '../../../services/drafts/useDraftStorage';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useChannelInvalidation } from '../../../services/realtime/useChannel';
import { useCurrentUser } from '../../../services/session/currentUser';
import { useIsOnline } from '../../../utils/useIsOnline';
import { CLIP_LISTS } from '../queries';
import { deleteDraft, updateDraft, useDraftStore, type Draft } from './draftStore';
import { uploadDraft } from './uploadDraft';

/** The socket announces the result; polling covers a socket that is down. */
const STATUS_POLL_INTERVAL_MS = 5000;

/** Persists the drafts, uploads the queued ones in turn, and follows each until it is published. */
export function UploadWorker(): ReactElement {
  const drafts = useDraftStore((state) => state.drafts);
  const isOnline = useIsOnline();
  const { isRestored, saveDraft } = useDraftStorage<Draft[]>('clips', (storedDrafts) =>
    useDraftStore.setState({ drafts: storedDrafts }),
  );

  useEffect(() => {
    if (isRestored) {
      saveDraft(drafts);
    }
  }, [isRestored, saveDraft, drafts]);

  const nextDraft = drafts.find(({ state }) => state.status === 'queued');
  return (
    <>
      {nextDraft && isOnline && <DraftUpload key={nextDraft.id} draft={nextDraft} />}
      {drafts.map(
        (draft) =>
          draft.state.status === 'processing' && (
            <ProcessingWatcher key={draft.id} draft={draft} mediaId={draft.state.mediaId} />
          ),
      )}
    </>
  );
}

/** Uploads while mounted, so cancelling a draft or going offline aborts the request. */
function DraftUpload({ draft }: { draft: Draft }): null {
  const { t } = useTranslation('reels');
  const api = useApi();
  const { draftFiles } = useAdapters();

  const runUpload = useEffectEvent(async (signal: AbortSignal) => {
    const onProgress = (progress: number): void =>
      useDraftStore.setState({ activeUpload: { draftId: draft.id, progress } });
    onProgress(0);
    try {
      const mediaId = await uploadDraft(api, draftFiles, draft, { signal, onProgress });
      updateDraft(draft.id, { state: { status: 'processing', mediaId } });
    } catch (error) {
      if (!signal.aborted) {
        updateDraft(draft.id, {
          state: { status: 'failed', errorCode: error instanceof ApiError ? error.code : UNKNOWN },
        });
        showToast(t(`${draft.kind}.failed`), 'error');
      }
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    runUpload(controller.signal);
    return () => {
      controller.abort();
      useDraftStore.setState({ activeUpload: null });
    };
  }, []);
  return null;
}

function ProcessingWatcher({ draft, mediaId }: { draft: Draft; mediaId: string }): null {
  const { t } = useTranslation('reels');
  const { draftFiles } = useAdapters();
  const queryClient = useQueryClient();
  const { data: media, error } = useApi().useQuery(
    'get',
    '/media/{id}',
    { params: { path: { id: mediaId } } },
    { refetchInterval: STATUS_POLL_INTERVAL_MS, meta: NOT_PERSISTED },
  );
  useChannelInvalidation(`user:${useCurrentUser().id}`, { 'media.changed': ['/media/{id}'] });

  const status = isNotFoundError(error) ? 'failed' : media?.status;
  const applyStatus = useEffectEvent((newStatus: typeof status) => {
    if (newStatus === 'ready') {
      deleteDraft(draftFiles, draft);
      invalidateQueries(queryClient, CLIP_LISTS).then(() => {
        if (draft.kind === 'reel') {
          useDraftStore.setState({ publishedReelId: mediaId });
        }
      });
      showToast(t(`${draft.kind}.published`));
    } else if (newStatus === 'failed') {
      // The old key would return the failed media again.
      const errorCode = media?.errorCode ?? 'not_found';
      updateDraft(draft.id, { idempotencyKey: createUuid(), state: { status: 'failed', errorCode } });
      showToast(t(`${draft.kind}.failed`), 'error');
    }
  });
  useEffect(() => applyStatus(status), [status]);
  return null;
}
