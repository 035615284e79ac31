import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices, readNativeConfig } from './src/services/native';

const config = readNativeConfig();
const services = createNativeServices(config);

function Root() {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
