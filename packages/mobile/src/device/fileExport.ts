// Shares a text file through the system's share sheet.

import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { FileExporter } from '../ports/fileExport';

export const fileExporter: FileExporter = {
  async shareFile({ fileName, mimeType, content }) {
    // Android shares files from the cache directory only. The file stays there,
    // because the receiving app may read it after the sheet has closed.
    const filePath = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(filePath, content, 'utf8');
    const { success } = await Share.open({
      url: `file://${filePath}`,
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
};
