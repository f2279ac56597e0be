import { changeLayer, removeLayer, type LayerChange } from '@/poster/edits';
import { resized } from '@/poster/handling';
import { isMovable } from '@/poster/layers';
import type { MovableLayer } from '@/poster/types';
import type { KeyListener } from '@/services/device/keys';
import {
  editPoster,
  redoEdit,
  selectedLayer,
  takeInHand,
  undoEdit,
  useOpenPoster,
} from '@/store/openPoster';

const STEP = 10;
const GROWTH = 1.1;
const TURN = 15;

export function removeSelected() {
  const layer = selectedLayer(useOpenPoster.getState());
  if (layer) editPoster(removeLayer(layer.id));
  takeInHand(null);
}

function selectNext() {
  const { history, inHandId } = useOpenPoster.getState();
  const layers = history.present.layers.filter(isMovable);
  const next = layers.findIndex(layer => layer.id === inHandId) + 1;
  takeInHand(layers[next % layers.length]?.id ?? null);
}

const changing = (change: (layer: MovableLayer) => LayerChange) => () => {
  const layer = selectedLayer(useOpenPoster.getState());
  if (layer) editPoster(changeLayer(layer.id, change(layer)));
};

/** All that a finger can do to a layer, for a keyboard or a screen reader. */
export const LAYER_COMMANDS = [
  { name: 'Select next', keys: ['n'], run: selectNext },
  {
    name: 'Move left',
    keys: ['ArrowLeft'],
    run: changing(({ x }) => ({ x: x - STEP })),
  },
  {
    name: 'Move right',
    keys: ['ArrowRight'],
    run: changing(({ x }) => ({ x: x + STEP })),
  },
  {
    name: 'Move up',
    keys: ['ArrowUp'],
    run: changing(({ y }) => ({ y: y - STEP })),
  },
  {
    name: 'Move down',
    keys: ['ArrowDown'],
    run: changing(({ y }) => ({ y: y + STEP })),
  },
  {
    name: 'Enlarge',
    keys: ['+', '='],
    run: changing(layer => resized(layer, GROWTH)),
  },
  {
    name: 'Shrink',
    keys: ['-'],
    run: changing(layer => resized(layer, 1 / GROWTH)),
  },
  {
    name: 'Turn left',
    keys: ['['],
    run: changing(({ rotation }) => ({ rotation: rotation - TURN })),
  },
  {
    name: 'Turn right',
    keys: [']'],
    run: changing(({ rotation }) => ({ rotation: rotation + TURN })),
  },
  { name: 'Delete', keys: ['Delete', 'Backspace'], run: removeSelected },
];

export const pressLayerKey: KeyListener = ({ key, hasCommand }) => {
  const command = LAYER_COMMANDS.find(({ keys }) => keys.includes(key));
  if (!command || hasCommand) return false;
  command.run();
  return true;
};

/** Keys that work wherever the focus is. */
export const pressShortcut: KeyListener = press => {
  const key = press.key.toLowerCase();
  if (press.hasCommand && (key === 'z' || key === 'y')) {
    if (key === 'y' || press.hasShift) redoEdit();
    else undoEdit();
    return true;
  }
  return !!selectedLayer(useOpenPoster.getState()) && pressLayerKey(press);
};
