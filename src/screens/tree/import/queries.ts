import { showErrorToast } from '../../../components/form/showErrors';
import { ApiError } from '../../../services/api/ApiError';
import { useApi } from '../../../services/api/ApiProvider';
import { useApiMutation, type Mutation } from '../../../services/api/mutations';
import { useUpload } from '../../../services/api/useUpload';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import type { LocalFile } from '../../../services/native/files';
import { TREE_QUERIES } from '../queries';
import type { TreeImportResult } from '../types';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const DOWNLOADS = {
  template: { path: '/admin/tree/template', fileName: 'tree-template.xlsx', mimeType: XLSX_TYPE },
  xlsx: { path: '/admin/tree/export?format=xlsx', fileName: 'tree.xlsx', mimeType: XLSX_TYPE },
  csv: { path: '/admin/tree/export?format=csv', fileName: 'tree.csv', mimeType: 'text/csv' },
};

export type DownloadName = keyof typeof DOWNLOADS;

interface TreeImport {
  mutation: Mutation<TreeImportResult, LocalFile>;
  progress: number | null;
}

export function useTreeImport({ isDryRun }: { isDryRun: boolean }): TreeImport {
  const { uploadFile, progress } = useUpload();
  const mutation = useApiMutation({
    mutationFn: async (file: LocalFile) => {
      if (file.sizeBytes > MAX_FILE_BYTES) {
        throw new ApiError({
          code: 'import_file_too_large',
          detail: `file has ${file.sizeBytes} bytes; the maximum is ${MAX_FILE_BYTES}`,
        });
      }
      return uploadFile('post', '/admin/tree/imports', { file, query: { dryRun: String(isDryRun) } });
    },
    invalidates: isDryRun ? [] : TREE_QUERIES,
  });
  return { mutation, progress };
}

export function useDownload(): Mutation<void, DownloadName> {
  const { headers } = useApi();
  const { config, files } = useAdapters();
  return useApiMutation({
    mutationFn: (name: DownloadName) => {
      const { path, ...file } = DOWNLOADS[name];
      return files.downloadAndShare({ ...file, url: config.serverUrl + path, headers });
    },
    onError: showErrorToast,
  });
}
