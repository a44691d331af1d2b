import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativePlatform } from './src/platform/createNativePlatform';

const platform = createNativePlatform();

const NativeApp = () => <App platform={platform} />;

AppRegistry.registerComponent(appName, () => NativeApp);
