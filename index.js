import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createAppServices } from './src/createAppServices';
import { createDeviceAdapters } from './src/platform/createDeviceAdapters';

const services = createAppServices(createDeviceAdapters());

function DeviceApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => DeviceApp);
