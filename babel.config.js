// For Jest. Each Expo project gets the same preset from Metro.
module.exports = { presets: ['babel-preset-expo'] };
