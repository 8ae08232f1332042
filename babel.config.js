module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod and the plural rules polyfill use syntax that the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
