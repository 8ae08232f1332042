import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { DarkThemeProvider } from '../../../theme/theme';
import { logError } from '../../../utils/logError';
import { useDraftStore, type Draft } from '../uploads/draftStore';
import { Composer } from './Composer';

export function ComposerScreen({ route }: ScreenProps<'ClipComposer'>): ReactElement {
  const draft = useDraftStore((state) => state.drafts.find(({ id }) => id === route.params.draftId));
  return (
    <DarkThemeProvider>
      <Screen isAvoidingKeyboard={false}>{draft && <DraftLoader draft={draft} />}</Screen>
    </DarkThemeProvider>
  );
}

function DraftLoader({ draft }: { draft: Draft }): ReactElement | null {
  const { t } = useTranslation('reels');
  const { draftFiles } = useAdapters();
  const [file, setFile] = useState<{ uri: string | null }>();

  useEffect(() => {
    draftFiles.getFileUri(draft.fileKey).then(
      (uri) => setFile({ uri }),
      (error) => {
        logError(`opening draft file ${draft.fileKey}`, error);
        setFile({ uri: null });
      },
    );
  }, [draftFiles, draft.fileKey]);

  if (!file) {
    return null;
  }
  if (file.uri === null) {
    return (
      <>
        <StackHeader variant="transparent" />
        <ScrollContent>
          <EmptyState
            icon="file-question-outline"
            tint="clay"
            title={t('drafts.missingTitle')}
            message={t('errors.draft_file_missing')}
          />
        </ScrollContent>
      </>
    );
  }
  return <Composer draft={draft} uri={file.uri} />;
}
