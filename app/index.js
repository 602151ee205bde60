import 'expo';
import './src/utils/compatibility';
