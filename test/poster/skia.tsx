import { TextDecoder } from 'node:util';
import { Asset } from 'expo-asset';
import once from 'lodash/once';
import { Component } from 'react';
import { View, type ViewProps } from 'react-native';

// Stands in for Skia's native module with the real Skia, built as WebAssembly.

const SKIA = '@shopify/react-native-skia/lib/commonjs/skia';

class SkiaPictureView extends Component<ViewProps> {
  nativeId = 1;

  override render() {
    return <View {...this.props} />;
  }
}

const Skia = {};

const startCanvasKit = once(async () => {
  // CanvasKit reads UTF-16, which Expo's decoder cannot.
  Object.assign(globalThis, { TextDecoder });
  const start = jest.requireActual('canvaskit-wasm/bin/full/canvaskit');
  const { JsiSkApi } = jest.requireActual(`${SKIA}/web`);
  Object.assign(Skia, JsiSkApi(await start()));
});

// On a phone Skia is there from the start. Here it is there once the fonts are.
Asset.prototype.downloadAsync = async function () {
  await startCanvasKit();
  return this;
};

Object.assign(globalThis, { SkiaViewApi: { setJsiProperty: jest.fn() } });

module.exports = {
  ...jest.requireActual(`${SKIA}/types`),
  Skia,
  SkiaPictureView,
};
