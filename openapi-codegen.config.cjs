/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/api/openapi.yaml',
  apiFile: './src/store/api/base-api.ts',
  apiImport: 'baseApi',
  outputFile: './src/store/api/generated.ts',
  exportName: 'generatedApi',
  filterEndpoints: (_name, { path }) => !path.startsWith('/staff/'),
  hooks: { queries: true, lazyQueries: true, mutations: true },
  // A query provides the OpenAPI tag of its operation, and a mutation invalidates it.
  tag: true,
  encodePathParams: true,
  useUnknown: true,
  prettierConfigFile: './.prettierrc.json',
};
