module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper's imports so that only the components in use are bundled.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest loads lazy screens and languages with `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
