import { resolveApiUrl } from '@/services/api/apiUrl';
import { PRIVATE_FILE_DIRECTORY } from '@/services/device/cacheDirectories';
import type { DeviceServices } from '@/services/device/DeviceServicesContext';
import {
  createAuthHeaders,
  isCurrentSession,
  requireSession,
} from '@/services/session/privateRequests';
import { foldText, hashText } from '@/utils/text';

const MAX_FILE_NAME_LENGTH = 80;

export interface PrivateDocument {
  title: string;
  fileUrl: string;
}

/** The share sheet shows the file name, so it comes from the title. */
function getDocumentPath({ title, fileUrl }: PrivateDocument): string {
  const fileName = foldText(title)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_FILE_NAME_LENGTH);
  return `${PRIVATE_FILE_DIRECTORY}/${hashText(fileUrl).toString(36)}/${fileName}.pdf`;
}

/** Downloads a PDF with the token, and opens it in the share sheet. */
export async function openDocument(
  { files, sharing }: DeviceServices,
  privateDocument: PrivateDocument,
): Promise<void> {
  const session = requireSession();
  const url = resolveApiUrl(privateDocument.fileUrl);
  if (!url.startsWith(resolveApiUrl('/')))
    throw new Error(`fileUrl "${url}" is outside the API's origin, so it gets no token.`);

  const path = getDocumentPath(privateDocument);
  await files.downloadFile(url, path, { headers: createAuthHeaders(session) });
  // A download that outlasts its session must not leave the file behind.
  if (!isCurrentSession(session)) return files.deleteFile(path);

  const uri = await files.getUri(path);
  if (!uri) throw new Error(`Downloaded file "${path}" is missing.`);
  await sharing.sharePdf(uri, privateDocument.title);
}
