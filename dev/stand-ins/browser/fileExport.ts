// A FileExporter that downloads the file.

import type { FileExporter } from '../../../packages/mobile/src/ports/fileExport';

export const browserFileExport: FileExporter = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new File([content], fileName, { type: mimeType })
    );
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'shared';
  },
  // A download leaves no copy with the page.
  deleteFiles: async () => {},
};
