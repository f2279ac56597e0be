/** Metro turns a bundled file into a number that the asset registry knows. */
declare module '*.png' {
  const asset: number;
  export default asset;
}
