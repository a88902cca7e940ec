import './src/polyfills';
import { registerRootComponent } from 'expo';
import App from './App';
import { createServices } from './src/services';

const services = createServices();

registerRootComponent(() => <App services={services} />);
