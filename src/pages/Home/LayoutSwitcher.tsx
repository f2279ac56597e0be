import tw from 'twrnc';
import { Touchable } from '@/components/Touchable';
import { HOME_LAYOUTS } from '@/constants/homeLayouts';
import { Ink } from '@/mood/look/Ink';
import { Surface } from '@/mood/look/Surface';
import { changeSettings, useSettings } from '@/store/settings';

/** The notebook's divider tabs. */
export function LayoutSwitcher() {
  const current = useSettings(settings => settings.homeLayout);

  return (
    <Surface
      role="tablist"
      aria-label="Layout"
      edge="accent"
      style={tw`mt-2 flex-row flex-wrap gap-x-1 border-b-2`}
    >
      {HOME_LAYOUTS.map(({ id, name }) => (
        <Touchable
          key={id}
          role="tab"
          aria-label={name}
          aria-selected={id === current}
          onPress={() => changeSettings({ homeLayout: id })}
          style={tw`min-w-22 grow justify-end`}
        >
          <Surface
            fill={id === current ? 'accent' : 'card'}
            style={tw.style(
              'items-center rounded-t-xl px-2',
              id === current ? 'py-1.5' : 'py-1',
            )}
          >
            <Ink variant="hand" tone={id === current ? 'onAccent' : 'ink'}>
              {name}
            </Ink>
          </Surface>
        </Touchable>
      ))}
    </Surface>
  );
}
