import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Routes } from '@/navigation/routes';

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
