// Exports the user's data to a shared file, and deletes the account.

import { useMutation } from '@tanstack/react-query';
import { ACCOUNT_DELETED_CODE } from '@wayover/shared';

import { useConfirm, useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import type { ApiError } from '../../helpers/apiError';
import { translate } from '../../i18n';
import { deleteAbandonedPhotos } from '../../services/abandonedPhotos';
import { buildExportFile } from '../../services/accountExport';
import { useErrorToast } from '../useErrorToast';

interface AccountData {
  isExporting: boolean;
  isDeleting: boolean;
  exportData(): void;
  confirmDeletion(): Promise<void>;
}

export function useAccountData(): AccountData {
  const services = useServices();
  const { account, api, ports } = services;
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();

  function handleDeletionError(error: ApiError): void {
    if (error.status === null) {
      showToast({
        message: translate('community.account.deletionUnconfirmed'),
        tone: 'error',
      });
      // If only the response was lost, this request's 401 clears the device.
      account.refreshSession();
    } else if (error.code !== ACCOUNT_DELETED_CODE) {
      showError(error);
    }
  }

  const dataExport = useMutation({
    mutationFn: async () =>
      ports.fileExport.shareFile(await buildExportFile(api)),
    onError: showError,
  });
  const deletion = useMutation({
    async mutationFn() {
      await api.call('deleteAccount', {});
      await account.clearUserData();
      await deleteAbandonedPhotos(services);
    },
    onSuccess: () =>
      showToast({ message: translate('community.account.deleted') }),
    onError: handleDeletionError,
  });

  return {
    isExporting: dataExport.isPending,
    isDeleting: deletion.isPending,
    exportData() {
      if (!dataExport.isPending) dataExport.mutate();
    },
    async confirmDeletion() {
      if (deletion.isPending) return;
      const isConfirmed = await confirm({
        title: translate('community.account.deleteTitle'),
        message: translate('community.account.deleteMessage'),
        confirmLabel: translate('community.account.deleteConfirm'),
        isDestructive: true,
      });
      if (isConfirmed) deletion.mutate();
    },
  };
}
