import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { warnBeforeClosing } from '@/services/device/closeWarning';
import { hasUnsavedChanges, useOpenPoster } from '@/store/openPoster';

/** Asks before any way out would lose unsaved changes. */
export function LeaveGuard() {
  const navigation = useNavigation();
  const isUnsaved = useOpenPoster(hasUnsavedChanges);
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);

  usePreventRemove(isUnsaved, ({ data }) => setWayOut(data.action));
  useEffect(() => (isUnsaved ? warnBeforeClosing() : undefined), [isUnsaved]);
  // Back was pressed while a save was under way, and that save has now ended.
  useEffect(() => {
    if (wayOut && !isUnsaved) navigation.dispatch(wayOut);
  }, [wayOut, isUnsaved, navigation]);

  if (!wayOut || !isUnsaved) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message="Your latest changes to this poster will be lost."
      cancelLabel="Keep editing"
      confirmLabel="Discard changes"
      isDestructive
      onDismiss={() => setWayOut(null)}
      onConfirm={() => {
        setWayOut(null);
        navigation.dispatch(wayOut);
      }}
    />
  );
}
