import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useToastControl } from '@/components/ui/ToastProvider';
import { AnimalDetailScreen } from '@/screens/AnimalDetailScreen';
import { AnimalFormScreen } from '@/screens/AnimalFormScreen';
import { BackupScreen } from '@/screens/BackupScreen';
import { BreedingScreen } from '@/screens/BreedingScreen';
import { ConditionFormScreen } from '@/screens/ConditionFormScreen';
import { CriaFormScreen } from '@/screens/CriaFormScreen';
import { FiberFormScreen } from '@/screens/FiberFormScreen';
import { HerdListScreen } from '@/screens/HerdListScreen';
import { ImportScreen } from '@/screens/ImportScreen';
import { MatingCheckScreen } from '@/screens/MatingCheckScreen';
import { MatingFormScreen } from '@/screens/MatingFormScreen';
import { MatingResultScreen } from '@/screens/MatingResultScreen';
import { NewPlanScreen } from '@/screens/NewPlanScreen';
import { PedigreeScreen } from '@/screens/PedigreeScreen';
import { ReportScreen } from '@/screens/ReportScreen';
import { SavedPlanScreen } from '@/screens/SavedPlanScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { ShearingScreen } from '@/screens/ShearingScreen';
import { TreatmentFormScreen } from '@/screens/TreatmentFormScreen';
import { palette } from '@/theme';

import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

export function HerdStack(): ReactElement {
  const { noteNavigation } = useToastControl();
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }} onStateChange={noteNavigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="HerdList" component={HerdListScreen} />
        <Stack.Screen name="AnimalForm" component={AnimalFormScreen} />
        <Stack.Screen name="AnimalDetail" component={AnimalDetailScreen} />
        <Stack.Screen name="Pedigree" component={PedigreeScreen} />
        <Stack.Screen name="FiberForm" component={FiberFormScreen} />
        <Stack.Screen name="ConditionForm" component={ConditionFormScreen} />
        <Stack.Screen name="TreatmentForm" component={TreatmentFormScreen} />
        <Stack.Screen name="MatingCheck" component={MatingCheckScreen} />
        <Stack.Screen name="MatingResult" component={MatingResultScreen} />
        <Stack.Screen name="MatingForm" component={MatingFormScreen} />
        <Stack.Screen name="Breeding" component={BreedingScreen} />
        <Stack.Screen name="CriaForm" component={CriaFormScreen} />
        <Stack.Screen name="NewPlan" component={NewPlanScreen} />
        <Stack.Screen name="SavedPlan" component={SavedPlanScreen} />
        <Stack.Screen name="Shearing" component={ShearingScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
