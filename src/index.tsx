import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import tw from 'twrnc';
import { CatalogueProvider } from '@/hooks/CatalogueProvider';
import { useLaunchChores, type Phase } from '@/hooks/useLaunchChores';
import { useLookReady } from '@/hooks/useLookReady';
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
  const phase = useLaunchChores();

  useEffect(enableRoleKeys, []);

  return (
    <GestureHandlerRootView style={tw`flex-1`}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {/* A wipe, or another tab, changes the settings: each phase reads them anew. */}
          <Stage key={phase} phase={phase} catalogue={catalogue} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Stage({ phase, catalogue }: { phase: Phase; catalogue: Catalogue }) {
  const isReady = useLookReady() && phase !== 'launching';

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SavedMood>
      {phase === 'ready' ? (
        <CatalogueProvider catalogue={catalogue}>
          <Router />
        </CatalogueProvider>
      ) : (
        <Standby reason={phase} />
      )}
    </SavedMood>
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
