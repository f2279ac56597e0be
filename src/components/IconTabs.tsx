import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { MAX_PAGE_WIDTH } from '@/hooks/usePageFrame';
import { Icon, type IconName } from '@/mood/look/Icon';
import { Ink } from '@/mood/look/Ink';
import { Surface } from '@/mood/look/Surface';
import { Touchable } from './Touchable';

/** Icons that come both filled, for the current tab, and in outline. */
type TabIcon = {
  [Name in IconName]: `${Name}-outline` extends IconName ? Name : never;
}[IconName];

export interface IconTab<Name extends string> {
  name: Name;
  icon: TabIcon;
}

interface Props<Name extends string> {
  label: string;
  tabs: readonly IconTab<Name>[];
  current: Name | undefined;
  onChange: (name: Name) => void;
}

/** A bar of tabs along the foot of the screen. */
export function IconTabs<Name extends string>({
  label,
  tabs,
  current,
  onChange,
}: Props<Name>) {
  const { bottom } = useSafeAreaInsets();

  return (
    <Surface
      fill="veil"
      style={[tw`overflow-hidden`, { paddingBottom: bottom }]}
    >
      {/* Phones dash a border only when all four sides have one, so three are clipped away. */}
      <Surface
        edge="outline"
        style={tw`absolute -bottom-1 -left-1 -right-1 top-0 border border-dashed`}
      />
      <View
        role="tablist"
        aria-label={label}
        style={[
          tw`w-full flex-row flex-wrap self-center`,
          { maxWidth: MAX_PAGE_WIDTH },
        ]}
      >
        {tabs.map(({ name, icon }) => {
          const tone = name === current ? 'accent' : 'softInk';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={name === current}
              onPress={() => onChange(name)}
              style={tw`min-w-15 grow items-center gap-0.5 px-1 pb-2 pt-2.5`}
            >
              <Icon
                name={name === current ? icon : `${icon}-outline`}
                tone={tone}
              />
              <Ink variant="badge" tone={tone}>
                {name}
              </Ink>
            </Touchable>
          );
        })}
      </View>
    </Surface>
  );
}
