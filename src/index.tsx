import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import tw from 'twrnc';
import { CatalogueProvider } from '@/hooks/CatalogueProvider';
import { useLookReady } from '@/hooks/useLookReady';
import { useSystemReduceMotion } from '@/hooks/useSystemReduceMotion';
import { MoodProvider } from '@/mood/look/MoodProvider';
import { findMood } from '@/mood/moods';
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
  const isReady = useLookReady();

  useEffect(enableRoleKeys, []);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={tw`flex-1`}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <CatalogueProvider catalogue={catalogue}>
            {isReady && (
              <SavedMood>
                <Router />
              </SavedMood>
            )}
          </CatalogueProvider>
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
