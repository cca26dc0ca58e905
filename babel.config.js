module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [["inline-import", { extensions: [".sql"] }]],
  env: {
    test: {
      presets: [
        [
          "babel-preset-expo",
          {
            // The phone build's profile. Jest would get the legacy one, which also compiles classes and async functions.
            unstable_transformProfile: "hermes-stable",
            // Jest mocks the worklet runtime, and these plugins run Babel again for each worklet.
            reanimated: false,
            worklets: false,
          },
        ],
      ],
    },
  },
};
