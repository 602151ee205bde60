import {Campaign} from './Campaign';
import {CardBatch} from './CardBatch';
import {CardCode} from './CardCode';
import {KeyEntry} from './KeyEntry';
import {Member} from './Member';
import {Offer} from './Offer';
import {ResetCode} from './ResetCode';
import {Restaurant} from './Restaurant';
import {Session} from './Session';

export const entities = [Member, Session, ResetCode, Restaurant, Offer, Campaign, KeyEntry, CardBatch, CardCode];
