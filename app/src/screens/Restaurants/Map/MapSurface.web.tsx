export {DrawnMap as MapSurface} from './DrawnMap';
