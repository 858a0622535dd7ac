import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LabeledButton, showErrorToast } from '@/components';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { renderDocumentHtml, type TextDocument } from '@/utils/textDocument';

export function SharePdfButton({ textDocument }: { textDocument: TextDocument }) {
  const { t } = useTranslation();
  const { printing, sharing } = useDeviceServices();
  const { mutate: sharePdf, isPending } = useMutation({
    mutationFn: async () => {
      const uri = await printing.createPdf(renderDocumentHtml(textDocument));
      await sharing.sharePdf(uri, textDocument.title);
    },
    onError: () => showErrorToast(t('clergy.announcements.shareFailed')),
  });

  return (
    <LabeledButton
      variant="outlined"
      icon="export"
      label={t('clergy.announcements.sharePdf')}
      isLoading={isPending}
      onPress={() => sharePdf()}
    />
  );
}
