import account from './account';
import auth from './auth';
import common from './common';
import errors from './errors';
import ordering from './ordering';
import ride from './ride';
import trips from './trips';

export default { ...common, errors, auth, ...ordering, ...ride, ...trips, ...account };
