import { auth } from './auth';
import { bills } from './bills';
import { cashout } from './cashout';
import { common } from './common';
import { crash } from './crash';
import { dates } from './dates';
import { documents } from './documents';
import { deletion } from './deletion';
import { errors } from './errors';
import { guest } from './guest';
import { history } from './history';
import { home } from './home';
import { loans } from './loans';
import { notifications } from './notifications';
import { partner } from './partner';
import { payment } from './payment';
import { profile } from './profile';
import { recipients } from './recipients';
import { requests } from './requests';
import { security } from './security';
import { support } from './support';
import { transfer } from './transfer';
import { scan } from './scan';

export const fr = {
  auth,
  bills,
  cashout,
  common,
  crash,
  dates,
  documents,
  deletion,
  errors,
  guest,
  history,
  home,
  loans,
  notifications,
  partner,
  payment,
  profile,
  recipients,
  requests,
  security,
  support,
  transfer,
  scan,
};
