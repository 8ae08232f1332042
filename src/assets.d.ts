/** Metro turns an imported asset file into a numeric asset id. */
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.mp3' {
  const assetId: number;
  export default assetId;
}
