/** Metro bundles WebAssembly as an asset, as it does a picture or a font. */
declare module '*.wasm' {
  const asset: number;
  export default asset;
}
