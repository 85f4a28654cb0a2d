/** Jest uses the transform profile that Metro selects for the phone. */
const JEST_OPTIONS = { unstable_transformProfile: 'hermes-stable' };

/** A test file evaluates only the modules of a package that it uses. */
const JEST_PACKAGE_OPTIONS = { ...JEST_OPTIONS, lazyImports: () => true };

const JEST_CONFIG = {
  presets: [['babel-preset-expo', JEST_OPTIONS]],
  overrides: [{ test: './node_modules', presets: [['babel-preset-expo', JEST_PACKAGE_OPTIONS]] }],
};

module.exports = (api) => (api.env('test') ? JEST_CONFIG : { presets: ['babel-preset-expo'] });
