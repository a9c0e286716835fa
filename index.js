import 'react-native-get-random-values';
import { AppRegistry, NativeModules } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { buildEnvironment } from './src/config/buildEnvironment';
import { resolveApiUrl } from './src/config/resolveApiUrl';
import { createNativePlatformServices } from './src/platform/native/createNativePlatformServices';

const platform = createNativePlatformServices(buildEnvironment.sentryDsn);
const { scriptURL: scriptUrl } = NativeModules.SourceCode.getConstants();
const config = { apiUrl: resolveApiUrl({ ...buildEnvironment, scriptUrl }) };

function DeviceApp() {
  return <App platform={platform} config={config} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
