import {useMutation, useQuery} from '@tanstack/react-query';

import {useRepositories} from '../context/RepositoriesContext';
import {useServices} from '../context/ServicesContext';
import {
  exportShareFile,
  planExport,
  type ExportPlan,
} from '../services/shareFile/exportShareFile';
import {useTransfer} from './useTransfer';

/** With `application/zip`, some Android apps rename the file or unpack it. */
const MIME_TYPE = 'application/octet-stream';

/** Exports one item, or the whole library if `itemId` is null, to the share sheet. */
export function useShareFileExport(
  itemId: string | null,
  title: string,
  onShared: () => void,
) {
  const services = useServices();
  const repositories = useRepositories();
  const transfer = useTransfer();

  const planQuery = useQuery({
    queryKey: ['exportPlan', itemId],
    queryFn: () => planExport(services, repositories, itemId),
    // A cached plan would leave out later edits.
    gcTime: 0,
  });

  const exportMutation = useMutation({
    meta: {hasErrorState: true},
    mutationFn: (plan: ExportPlan) =>
      transfer.runTransfer(async options => {
        const path = await exportShareFile(
          services.files,
          plan,
          title,
          options,
        );
        await services.sharing.shareFile(path, {mimeType: MIME_TYPE, title});
        onShared();
      }),
  });

  return {
    plan: planQuery.data,
    error: planQuery.error ?? exportMutation.error,
    isExporting: exportMutation.isPending,
    transfer,
    startExport: exportMutation.mutate,
    clearError() {
      exportMutation.reset();
      planQuery.refetch();
    },
  };
}
