/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: '../backend/openapi.json',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generatedApi.ts',
  exportName: 'wendApi',
  flattenArg: true,
  // As mutations, sync's reads can skip the cache, which would copy each trace into the store.
  endpointOverrides: [
    {
      pattern: [
        'listFavourites',
        'listRecordings',
        'getRecording',
        'getPreferences',
      ],
      type: 'mutation',
    },
  ],
  hooks: { queries: true, lazyQueries: false, mutations: true },
};
