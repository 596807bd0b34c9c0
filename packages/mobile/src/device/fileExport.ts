// Shares a text file through the system's share sheet.

import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { FileExporter } from '../ports/fileExport';

/** Android shares files from the cache directory only. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const fileExporter: FileExporter = {
  async shareFile({ fileName, mimeType, content }) {
    // The file is kept: the receiving app may read it after the sheet has closed.
    const filePath = `${EXPORT_DIRECTORY}/${fileName}`;
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(filePath, content, 'utf8');
    const { success } = await Share.open({
      url: `file://${filePath}`,
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },

  async deleteFiles() {
    if (await exists(EXPORT_DIRECTORY)) await unlink(EXPORT_DIRECTORY);
  },
};
