// The typed catalogue of every string that a driver reads, in i18next format.
// The app and the server both translate from it.

import { account } from './en/account';
import { alerts } from './en/alerts';
import { breakdown } from './en/breakdown';
import { common } from './en/common';
import { community } from './en/community';
import { countries } from './en/countries';
import { crossings } from './en/crossings';
import { currencies } from './en/currencies';
import { errors } from './en/errors';
import { follow } from './en/follow';
import { guide } from './en/guide';
import { legal } from './en/legal';
import { mail } from './en/mail';
import { onboarding } from './en/onboarding';
import { plans } from './en/plans';
import { reporting } from './en/reporting';
import { schengen } from './en/schengen';
import { trends } from './en/trends';
import { waits } from './en/waits';
import { widgets } from './en/widgets';

export const englishMessages = {
  account,
  alerts,
  breakdown,
  common,
  community,
  countries,
  crossings,
  currencies,
  errors,
  follow,
  guide,
  legal,
  mail,
  onboarding,
  plans,
  reporting,
  schengen,
  trends,
  waits,
  widgets,
} as const;
