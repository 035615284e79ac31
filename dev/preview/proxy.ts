import type { ProxyOptions } from 'vite';

export interface DevServerPorts {
  apiPort: number | string;
  controlPort: number | string;
}

/** Serves the API and the control routes from the preview's own origin. */
export function createProxy({
  apiPort,
  controlPort,
}: DevServerPorts): Record<string, ProxyOptions> {
  return {
    '/v1/': { target: `http://127.0.0.1:${apiPort}`, ws: true },
    '/dev/': { target: `http://127.0.0.1:${controlPort}` },
  };
}
