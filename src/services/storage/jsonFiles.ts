import type { FileService } from '@/services/device/files';
import { hashText } from '@/utils/text';

/** The checksum exposes damage that leaves valid JSON, such as a lost field or a changed digit. */
interface JsonFile<Value> {
  checksum: number;
  value: Value;
}

export function writeJson(files: FileService, path: string, value: unknown): Promise<void> {
  const content: JsonFile<unknown> = { checksum: hashText(JSON.stringify(value)), value };
  return files.writeText(path, JSON.stringify(content));
}

/** Returns null for a missing, unreadable or corrupt file. */
export async function readJson<Value>(files: FileService, path: string): Promise<Value | null> {
  try {
    const text = await files.readText(path);
    if (text === null) return null;
    const { checksum, value } = JSON.parse(text) as JsonFile<Value>;
    return checksum === hashText(JSON.stringify(value)) ? value : null;
  } catch {
    return null;
  }
}
