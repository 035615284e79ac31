export const devPorts = {
  apiPort: process.env.API_PORT ?? '8080',
  controlPort: process.env.CONTROL_PORT ?? '8090',
  metroPort: process.env.METRO_PORT ?? '8081',
  previewPort: process.env.PREVIEW_PORT ?? '5173',
};
