import account from './account';
import auth from './auth';
import common from './common';
import errors from './errors';
import ordering from './ordering';
import ride from './ride';

export default { ...common, errors, auth, ...ordering, ...ride, ...account };
