/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: '../backend/openapi.json',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generatedApi.ts',
  exportName: 'wendApi',
  flattenArg: true,
  hooks: { queries: true, lazyQueries: false, mutations: true },
};
