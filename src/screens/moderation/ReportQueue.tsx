import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/ui/PagedList';
import { useOpenReports } from './queries';
import { ReportCard } from './ReportCard';

export function ReportQueue(): ReactElement {
  const { t } = useTranslation('moderation');
  const reports = useOpenReports();
  return (
    <PagedList
      query={reports}
      getKey={(report) => report.id}
      renderItem={(report) => <ReportCard report={report} />}
      empty={{
        icon: 'shield-check-outline',
        title: t('reports.emptyTitle'),
        message: t('reports.emptyMessage'),
      }}
    />
  );
}
