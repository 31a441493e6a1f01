import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { ignoreBackgroundPushes } from './src/store/push/messaging';
import { App } from './src/views/App';

ignoreBackgroundPushes();
AppRegistry.registerComponent(name, () => App);
