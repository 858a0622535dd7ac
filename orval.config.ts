import { defineConfig } from 'orval';

export default defineConfig({
  rozeta: {
    input: 'server/openapi.json',
    output: {
      target: 'src/services/api/generated/index.ts',
      client: 'axios-functions',
      urlEncodeParameters: true,
      override: { mutator: { path: 'src/services/api/client.ts', name: 'sendRequest' } },
    },
  },
});
