import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { usePageFrame } from '@/hooks/usePageFrame';
import { redoEdit, undoEdit, useOpenPoster } from '@/store/openPoster';

interface Props {
  onSave: () => void;
  onExport: () => void;
  isExporting: boolean;
}

export function Toolbar({ onSave, onExport, isExporting }: Props) {
  const navigation = useNavigation();
  const { side } = usePageFrame();
  const canUndo = useOpenPoster(({ history }) => history.past.length > 0);
  const canRedo = useOpenPoster(({ history }) => history.future.length > 0);

  return (
    <View
      style={[
        tw`z-10 flex-row flex-wrap items-center justify-end py-1.5`,
        { paddingLeft: side - 10, paddingRight: side - 6 },
      ]}
    >
      <IconButton
        label="Back"
        icon="arrow-back"
        onPress={navigation.goBack}
        style={tw`mr-auto`}
      />
      <IconButton
        label="Undo"
        icon="arrow-undo-outline"
        disabled={!canUndo}
        onPress={undoEdit}
      />
      <IconButton
        label="Redo"
        icon="arrow-redo-outline"
        disabled={!canRedo}
        onPress={redoEdit}
      />
      <View style={tw`flex-row gap-1`}>
        <Button
          kind="plain"
          label="Export"
          disabled={isExporting}
          onPress={onExport}
        />
        <Button
          kind="solid"
          label="Save"
          onPress={onSave}
          style={tw`min-w-17`}
        />
      </View>
    </View>
  );
}
