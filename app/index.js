import 'expo';
import './src/utils/compatibility';
import {startApp} from './src/start';

startApp();
