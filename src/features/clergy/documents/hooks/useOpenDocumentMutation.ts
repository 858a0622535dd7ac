import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components';
import { getProfile } from '@/services/api/generated';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { StorageFullError } from '@/services/device/errors';
import { usePrivateRequest } from '@/services/session/privateRequests';

import { openDocument, type PrivateDocument } from '../openDocument';

export function useOpenDocumentMutation() {
  const { t } = useTranslation();
  const services = useDeviceServices();
  const sendPrivateRequest = usePrivateRequest();

  return useMutation({
    mutationFn: (privateDocument: PrivateDocument) => openDocument(services, privateDocument),
    onError: (error) => {
      const reason = error instanceof StorageFullError ? 'storageFull' : 'failed';
      showErrorToast(t(`clergy.documents.${reason}`));
      // A native download reports no HTTP status, so this request detects a 401.
      sendPrivateRequest(getProfile).catch(() => undefined);
    },
  });
}
