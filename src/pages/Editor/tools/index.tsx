import { ScrollView, StyleSheet } from 'react-native';
import tw from 'twrnc';
import { IconTabs, type IconTab } from '@/components/IconTabs';
import { usePageFrame } from '@/hooks/usePageFrame';
import type { TextLayer } from '@/poster/types';
import type { Sitting } from '@/services/notebook/sitting';
import { pickTool, useOpenPoster, type Tool } from '@/store/openPoster';
import { DrawTool } from './DrawTool';
import { FiltersTool } from './FiltersTool';
import { SlideshowTool } from './SlideshowTool';
import { StickersTool } from './StickersTool';
import { TextTool } from './TextTool';

const TABS: IconTab<Tool>[] = [
  { name: 'Slideshow', icon: 'images' },
  { name: 'Filters', icon: 'color-filter' },
  { name: 'Text', icon: 'text' },
  { name: 'Draw', icon: 'brush' },
  { name: 'Stickers', icon: 'happy' },
];

interface Props {
  sitting: Sitting;
  onWrite: (layer: TextLayer | 'new') => void;
}

export function Tools({ sitting, onWrite }: Props) {
  const tool = useOpenPoster(state => state.tool);
  const { side, hasLargeText } = usePageFrame();

  return (
    <>
      <ScrollView
        key={tool}
        role="tabpanel"
        aria-label={tool}
        alwaysBounceVertical={false}
        style={[styles.panel, hasLargeText && styles.tallPanel]}
        contentContainerStyle={[
          tw`grow justify-center`,
          { paddingHorizontal: side - 8 },
        ]}
      >
        {tool === 'Slideshow' && <SlideshowTool sitting={sitting} />}
        {tool === 'Filters' && <FiltersTool sitting={sitting} />}
        {tool === 'Text' && <TextTool onWrite={onWrite} />}
        {tool === 'Draw' && <DrawTool />}
        {tool === 'Stickers' && <StickersTool />}
      </ScrollView>
      <IconTabs label="Tools" tabs={TABS} current={tool} onChange={pickTool} />
    </>
  );
}

const styles = StyleSheet.create({
  // One height for every tool, so that the canvas never jumps.
  panel: { flexGrow: 0, flexShrink: 0, height: 144 },
  tallPanel: { height: '30%' },
});
