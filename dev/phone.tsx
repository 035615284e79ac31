import { AppRegistry, DevSettings, Platform } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from '../app.json';
import { addTagTypes } from '../src/api';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/native';
import { createFakePushGateway } from './fakes/fakePushGateway';

// 10.0.2.2 is the Android emulator's address for its host.
const DEFAULT_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

const config = { apiUrl: Config.DEV_API_URL || `http://${DEFAULT_HOST}:8080` };
const nativeServices = createNativeServices(config);
const push = createFakePushGateway(nativeServices.push);
const services = { ...nativeServices, push };

DevSettings.addMenuItem('Emit a change event', () =>
  push.emitEvent({ changedTags: [...addTagTypes] })
);

function Root() {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
