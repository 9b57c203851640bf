import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { prepareForOffline } from './offline';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
prepareForOffline();
