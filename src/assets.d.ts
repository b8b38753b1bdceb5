// Metro turns an imported asset into a handle that the image, font and audio libraries accept.
declare module '*.wav' {
  const asset: number;
  export default asset;
}
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
