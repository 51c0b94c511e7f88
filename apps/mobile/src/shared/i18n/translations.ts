import * as account from './locales/account';
import * as applications from './locales/applications';
import * as auth from './locales/auth';
import * as billing from './locales/billing';
import * as common from './locales/common';
import * as files from './locales/files';
import * as messages from './locales/messages';
import * as meters from './locales/meters';
import * as news from './locales/news';
import * as pay from './locales/pay';
import * as votes from './locales/votes';

export const translations = {
  en: {
    account: account.en,
    applications: applications.en,
    auth: auth.en,
    billing: billing.en,
    common: common.en,
    files: files.en,
    messages: messages.en,
    meters: meters.en,
    news: news.en,
    pay: pay.en,
    votes: votes.en,
  },
  ru: {
    account: account.ru,
    applications: applications.ru,
    auth: auth.ru,
    billing: billing.ru,
    common: common.ru,
    files: files.ru,
    messages: messages.ru,
    meters: meters.ru,
    news: news.ru,
    pay: pay.ru,
    votes: votes.ru,
  },
};
