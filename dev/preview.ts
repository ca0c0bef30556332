import { getRuntime, type Runtime } from '@Services/runtime';

import { parsePreviewOptions } from './previewOptions';
import { createPreviewServices, type PreviewServices } from './previewServices';
import { seedScenario } from './scenarios';

export interface Preview {
  services: PreviewServices;
  runtime: Runtime;
}

declare global {
  interface Window {
    /** Lets browser tests and benchmarks control the stand-ins. */
    preview: Preview;
    /** Runs before the runtime is created, so that a browser test can make a service fail. */
    configureServices?: (services: PreviewServices) => void;
  }
}

export async function createPreview(queryString: string): Promise<Preview> {
  const options = parsePreviewOptions(queryString);
  const services = createPreviewServices(options);
  window.configureServices?.(services);

  const runtime = getRuntime(services);
  if (options.scenario) await seedScenario(runtime, options.scenario);
  window.preview = { services, runtime };
  return window.preview;
}
