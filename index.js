import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { ignoreBackgroundPushes } from './src/store/messaging';
import { App } from './src/views/App';

ignoreBackgroundPushes();
AppRegistry.registerComponent(name, () => App);
