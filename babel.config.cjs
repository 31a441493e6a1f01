module.exports = (api) => {
  // Tests give the address when they run. Every other build has it written in.
  if (api.env('test')) return { presets: ['module:@react-native/babel-preset'] };

  if (api.env('production') && !process.env.TANKER_API_URL?.startsWith('https://')) {
    throw new Error("A release build needs TANKER_API_URL, the service's https:// address.");
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['TANKER_API_URL'] }],
      'react-native-worklets/plugin',
    ],
  };
};
