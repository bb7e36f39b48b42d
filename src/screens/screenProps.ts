import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EditedRecord } from '@/hooks/animal-detail/useEditedRecord';
import type { Routes } from '@/navigation/routes';

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** What a record's fields get once the record has been read. */
export interface RecordFormProps<Item> {
  title: string;
  edited: EditedRecord<Item>;
  onDone(): void;
}
