export function sampleAssets() {}
