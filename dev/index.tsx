import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';

import { App } from '@/App';

import { createPreviewServices } from './create-preview-services';

const parameters = new URLSearchParams(location.search);
const services = createPreviewServices(parameters);

/** Selects the layouts for large text. The screenshot tours scale the text itself. */
function applyFontScale(): void {
  Dimensions.get('window').fontScale = Number(parameters.get('fontScale') ?? 1);
}

applyFontScale();
Dimensions.addEventListener('change', applyFontScale);

function Preview(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(Preview);
