import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CatalogueProvider } from '@/hooks/CatalogueProvider';
import { useLaunch } from '@/hooks/useLaunch';
import { useSystemReduceMotion } from '@/hooks/useSystemReduceMotion';
import { MoodProvider } from '@/mood/look/MoodProvider';
import { findMood } from '@/mood/moods';
import { Standby } from '@/pages/Standby';
import { Router } from '@/router';
import { createCatalogue } from '@/services/catalogue/createCatalogue';
import type { Catalogue } from '@/services/catalogue/types';
import {
  GestureHandlerRootView,
  KeyboardProvider,
} from '@/services/device/inputViews';
import { enableRoleKeys } from '@/services/device/keyboardAccess';
import { useOverlays } from '@/store/overlays';
import { useSettings } from '@/store/settings';

void preventAutoHideAsync();

export function App(props: { catalogue?: Catalogue }) {
  const [catalogue] = useState(() => props.catalogue ?? createCatalogue());
  const launch = useLaunch(catalogue);

  useEffect(enableRoleKeys, []);
  useEffect(() => {
    if (launch) hideSplash();
  }, [launch]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {launch && (
            // A wipe, or another tab, changes the mood: each phase starts in its own.
            <SavedMood key={launch.phase}>
              {launch.phase === 'ready' ? (
                <CatalogueProvider catalogue={catalogue} client={launch.client}>
                  <Router />
                </CatalogueProvider>
              ) : (
                <Standby reason={launch.phase} />
              )}
            </SavedMood>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SavedMood({ children }: { children: ReactNode }) {
  const { moodId, paperTexture, handFont, reduceMotion } = useSettings();
  const systemReducesMotion = useSystemReduceMotion();
  const isPicking = useOverlays(({ sheet }) => sheet === 'moods');

  return (
    <MoodProvider
      mood={findMood(moodId)}
      isPicking={isPicking}
      paperTexture={paperTexture}
      handFont={handFont}
      reduceMotion={reduceMotion || systemReducesMotion}
    >
      {children}
    </MoodProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
