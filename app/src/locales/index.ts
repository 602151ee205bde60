export {en} from './en';
export {zhTW} from './zh-TW';
