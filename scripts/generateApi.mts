import { generateEndpoints } from '@rtk-query/codegen-openapi';

await generateEndpoints({
  schemaFile: 'server/openapi.yaml',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'api',
  prettierConfigFile: '.prettierrc.json',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  // A query provides its operation's OpenAPI tags; a mutation invalidates them.
  tag: true,
  encodePathParams: true,
  useUnknown: true,
  filterEndpoints: (_name, { operation }) =>
    !operation.tags?.some((tag) =>
      ['Provider', 'Merchant', 'Agent'].includes(tag)
    ),
});
