/** Android and browsers go by the MIME type, iOS by the UTI. */
export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
  backup: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export interface OutgoingFile {
  /** With its extension. */
  name: string;
  type: keyof typeof FILE_TYPES;
  /** Text is written as UTF-8. */
  content: string | Uint8Array;
}
