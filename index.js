import { registerRootComponent } from 'expo';

import { App } from './App';
import { createServices } from './services/createServices';

const services = createServices();

function PhoneApp() {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);
