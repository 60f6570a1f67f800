import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { createPreviewServices } from './preview/createPreviewServices';
import { PreviewFrame } from './preview/PreviewFrame';

const services = createPreviewServices();

registerRootComponent(() => (
  <PreviewFrame>
    <App services={services} />
  </PreviewFrame>
));
