/** Metro turns a `.wasm` import into an asset reference. */
declare module '*.wasm' {
    const assetModule: number | string;
    export default assetModule;
}
