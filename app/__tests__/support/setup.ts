import './doubles/device';
import './doubles/location';
import './doubles/pictures';
import './doubles/views';

// Hermes has none of these.
delete Intl.Segmenter;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

// The harness unmounts the app itself. Replies arrive over real HTTP, outside any act().
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
global.IS_REACT_ACT_ENVIRONMENT = false;
