import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';

import { createPreviewServices } from './create-preview-services';

const services = createPreviewServices(new URLSearchParams(location.search));

function Preview(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(Preview);
