import {account} from './account';
import {admin} from './admin';
import {common} from './common';
import {detail} from './detail';
import {discover} from './discover';
import {errors} from './errors';
import {offers} from './offers';
import {problems} from './problems';
import {reviews} from './reviews';

export const zhTW = {account, admin, common, detail, discover, errors, offers, problems, reviews};
