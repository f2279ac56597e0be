import uniqueId from 'lodash/uniqueId';
import { create } from 'zustand';

export interface Choice {
  label: string;
  onChoose: () => void;
  isDestructive?: boolean;
}

export interface Choices {
  title: string;
  message?: string;
  choices: Choice[];
}

interface Overlays {
  /** The app has one sheet, which shows the mood picker or a set of choices. */
  sheet: 'moods' | Choices | null;
  notice: { id: string; text: string } | null;
}

export const useOverlays = create<Overlays>(() => ({
  sheet: null,
  notice: null,
}));

export const openMoodPicker = () => useOverlays.setState({ sheet: 'moods' });
export const offerChoices = (sheet: Choices) => useOverlays.setState({ sheet });
export const forgetSheet = () => useOverlays.setState({ sheet: null });

export const notify = (text: string) =>
  useOverlays.setState({ notice: { id: uniqueId(), text } });
export const forgetNotice = () => useOverlays.setState({ notice: null });
