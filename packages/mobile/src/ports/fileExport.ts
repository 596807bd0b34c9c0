// Writes a text file and offers it through the system's share sheet.

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface FileExporter {
  /** Rejects if the file cannot be written or shared. */
  shareFile(file: ExportedFile): Promise<'shared' | 'cancelled'>;
  /** Deletes every file that `shareFile` has written. */
  deleteFiles(): Promise<void>;
}
