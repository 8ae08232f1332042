import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../../components/form/showErrors';
import { Banner } from '../../../components/ui/Banner';
import { BottomBar } from '../../../components/ui/BottomBar';
import { Button } from '../../../components/ui/Button';
import { MenuGroup, MenuRow } from '../../../components/ui/Menu';
import { OfflineBanner } from '../../../components/ui/OfflineBanner';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { getErrorMessage } from '../../../services/api/errorMessage';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import type { LocalFile } from '../../../services/native/files';
import { useIsOnline } from '../../../utils/useIsOnline';
import { AdminGate } from '../../admin/AdminGate';
import { ImportGuide } from './ImportGuide';
import { ImportSummary } from './ImportSummary';
import { useTreeImport } from './queries';

/** Picking a file previews it with a dry run; confirming sends the same file again. */
export function TreeImportScreen({ navigation }: ScreenProps<'TreeImport'>): ReactElement {
  const { t } = useTranslation('tree');
  const { files } = useAdapters();
  const isOnline = useIsOnline();
  const { mutation: preview, progress } = useTreeImport({ isDryRun: true });
  const { mutation: commit } = useTreeImport({ isDryRun: false });
  const file = preview.variables;
  const result = commit.data ?? preview.data;
  const error = commit.error ?? preview.error;
  const isImported = commit.data?.errorCount === 0;

  const previewFile = (pickedFile: LocalFile | null): void => {
    if (pickedFile) {
      commit.reset();
      preview.mutate(pickedFile);
    }
  };
  const pickFile = (): void => {
    files.pickDocument('spreadsheet').then(previewFile, showErrorToast);
  };

  const footer = isImported ? (
    <Button icon="family-tree" label={t('import.showTree')} onPress={() => navigation.popTo('Tree')} />
  ) : (
    <>
      {file && !!result?.createdCount && (
        <Button
          icon="check"
          label={t('import.confirm')}
          isDisabled={!isOnline}
          isLoading={commit.isPending}
          onPress={() => commit.mutate(file)}
        />
      )}
      <Button
        icon="file-upload-outline"
        variant={result?.createdCount ? 'text' : 'primary'}
        label={t(file ? 'import.pickAnother' : 'import.pick')}
        isDisabled={!isOnline || preview.isPending || commit.isPending}
        onPress={pickFile}
      />
    </>
  );

  return (
    <AdminGate>
      <Screen header={<StackHeader title={t('import.title')} />} footer={<BottomBar>{footer}</BottomBar>}>
        {!isOnline && <OfflineBanner />}
        <ScrollContent>
          {file && (
            <MenuGroup>
              <MenuRow
                icon="file-table-outline"
                title={file.name}
                subtitle={preview.isPending ? t('import.checking') : undefined}
              />
            </MenuGroup>
          )}
          {progress !== null && <ProgressBar progress={progress} label={t('import.checking')} />}
          {error && (
            <Banner
              tone="error"
              icon="alert-circle-outline"
              title={t('import.failed')}
              message={getErrorMessage(error, 'tree')}
            />
          )}
          {result ? (
            <ImportSummary result={result} isImported={isImported} />
          ) : (
            !preview.isPending && <ImportGuide />
          )}
        </ScrollContent>
      </Screen>
    </AdminGate>
  );
}
