import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { lockClippedViews } from './lockClippedViews';
import { createPreviewPlatform } from './platform/createPreviewPlatform';

const platform = createPreviewPlatform({
  apiUrl: import.meta.env.VITE_API_URL ?? 'http://localhost:4000',
});

lockClippedViews();

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  initialProps: { platform },
  rootTag: document.getElementById('root'),
});
