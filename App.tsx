import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { paperTheme } from '@/components/ui/paperTheme';
import { LocaleContext } from '@/hooks/useLocale';
import { SessionContext } from '@/hooks/useSession';
import { createLocale } from '@/i18n/locale';
import { SessionGate } from '@/navigation/SessionGate';
import { database } from '@/platform/database';
import { eraseMarker } from '@/platform/eraseMarker';
import { files } from '@/platform/files';
import { keyValues } from '@/platform/keyValues';
import { safetyCopies } from '@/platform/safetyCopies';
import { setAside } from '@/platform/setAside';
import { Session } from '@/storage/session';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Lora_600SemiBold, ...MaterialCommunityIcons.font };

void preventAutoHideAsync();

export function App(): ReactElement | null {
  const [{ languageTag, regionCode, decimalSeparator }] = useLocales();
  const locale = useMemo(
    () => createLocale(languageTag, { regionCode, decimalSeparator }),
    [languageTag, regionCode, decimalSeparator],
  );
  const [session] = useState(
    () =>
      new Session({
        database,
        setAside,
        safetyCopies,
        keyValues,
        files,
        eraseMarker,
        createId: randomUUID,
      }),
  );
  useEffect(() => void session.start(), [session]);

  // A font that fails to load must not keep the herd book shut.
  const [hasFonts, fontError] = useFonts(FONTS);
  const isReady = hasFonts || fontError !== null;
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <LocaleContext value={locale}>
        <SessionContext value={session}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="dark" />
            <SessionGate />
          </PaperProvider>
        </SessionContext>
      </LocaleContext>
    </SafeAreaProvider>
  );
}
