import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileKind, FileService } from '../services';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print and expo-document-picker write to the last two. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** Android's share sheet goes by the MIME type, and that of iOS by the file's extension. */
const MIME_TYPES: Record<FileKind, string> = {
  pdf: 'application/pdf',
  ics: 'text/calendar',
  json: 'application/json',
};

/** Creates the export directory and returns a reference to the file `name` in it. */
function prepareExportFile(name: string): File {
  if (name.includes('/')) {
    throw new RangeError(`name must not contain a path separator, received ${name}`);
  }
  const directoryUri = Paths.join(Paths.cache, EXPORT_DIRECTORY_NAME);
  new Directory(directoryUri).create({ idempotent: true });
  // Paths.join leaves [ ] and | unescaped, and java.net.URI rejects them on Android.
  return new File(`${directoryUri}/${encodeURIComponent(name)}`);
}

export const expoFileService: FileService = {
  async writeTextFile(name, kind, content) {
    const file = prepareExportFile(name);
    file.create({ overwrite: true });
    file.write(content);
    return { uri: file.uri, name, kind };
  },

  async writePdfFile(name, html, { width, height, margin }) {
    const file = prepareExportFile(name);
    // `margins` applies on iOS only. Android takes its margins from the CSS in `html`.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without `textZoom`, Android's WebView scales the text by the system font size.
    const printOptions = { html, width, height, margins, textZoom: 100 };
    const { uri: printedUri } = await printToFileAsync(printOptions);
    await new File(printedUri).move(file, { overwrite: true });
    return { uri: file.uri, name, kind: 'pdf' };
  },

  shareFile: ({ uri, name, kind }) =>
    shareAsync(uri, { mimeType: MIME_TYPES[kind], dialogTitle: name }),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async pickFile() {
    // Android's providers report many JSON files as application/octet-stream.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // A provider may omit or misreport the size, so it is read from the copy.
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async clearCachedFiles() {
    for (const directoryName of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
