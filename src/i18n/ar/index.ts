import account from './account.json';
import auth from './auth.json';
import booking from './booking.json';
import calendar from './calendar.json';
import chat from './chat.json';
import common from './common.json';
import editor from './editor.json';
import errors from './errors.json';
import notification from './notification.json';
import owner from './owner.json';
import payout from './payout.json';
import property from './property.json';
import review from './review.json';
import search from './search.json';
import support from './support.json';
import vocabulary from './vocabulary.json';

export const ar = {
  account,
  auth,
  booking,
  calendar,
  chat,
  common,
  editor,
  errors,
  notification,
  owner,
  payout,
  property,
  review,
  search,
  support,
  vocabulary,
};
