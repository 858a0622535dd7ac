import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { renderDocumentHtml, renderDocumentText, type TextDocument } from '@/utils/textDocument';

import { showErrorToast, showToast } from '../feedback/toast';
import { ControlRow } from '../layout/ControlRow';
import { LabeledButton } from './LabeledButton';

/** Copy and Print for one document. */
export function DocumentActions({ textDocument }: { textDocument: TextDocument }) {
  const { t } = useTranslation();
  const { printing } = useDeviceServices();

  const copyDocument = () =>
    setStringAsync(renderDocumentText(textDocument)).then(
      () => showToast(t('common.copied')),
      () => showErrorToast(t('common.copyFailed')),
    );
  const printDocument = () =>
    printing
      .printHtml(renderDocumentHtml(textDocument))
      .catch(() => showErrorToast(t('common.printFailed')));

  return (
    <ControlRow>
      <LabeledButton
        variant="outlined"
        icon="copy"
        label={t('common.copy')}
        onPress={copyDocument}
      />
      <LabeledButton
        variant="outlined"
        icon="printer"
        label={t('common.print')}
        onPress={printDocument}
      />
    </ControlRow>
  );
}
