import { Suspense, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useHasWaited } from '@/hooks/useHasWaited';
import { onDismissKey } from '@/services/device/keys';
import { forgetSheet, useOverlays } from '@/store/overlays';
import { deferred } from './deferred';

const Overlays = deferred('Overlays');

/** Long enough for the first cards to be drawn, and too short for a first tap. */
const START_UP_MS = 1200;

/** Mounting them after start-up also fetches the other screens ahead of the first tap. */
export function OverlaysWhenNeeded() {
  const isWanted = useOverlays(({ sheet, notice }) => Boolean(sheet ?? notice));
  const hasStarted = useHasWaited(START_UP_MS);

  return (
    <Suspense fallback={<AwaitedOverlays />}>
      {(isWanted || hasStarted) && <Overlays />}
    </Suspense>
  );
}

/** Lets a tap, Escape or Back call off a sheet whose code is still on its way. */
function AwaitedOverlays() {
  const sheet = useOverlays(overlays => overlays.sheet);

  useEffect(() => (sheet ? onDismissKey(forgetSheet) : undefined), [sheet]);

  return (
    sheet && (
      <Pressable
        role="button"
        aria-label="Close"
        onPress={forgetSheet}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
