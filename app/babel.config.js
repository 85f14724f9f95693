// Metro applies this preset by itself, and Jest's per-platform presets do not.
module.exports = { presets: ['babel-preset-expo'] };
