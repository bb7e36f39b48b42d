/** Why a file is not restored. */
export type BackupRefusal =
  'cut' | 'altered' | 'foreign' | 'spreadsheet' | 'newer' | 'tooLarge' | 'tooManyRecords' | 'unsound';
