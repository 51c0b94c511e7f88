export const en = {
  profile: 'Profile',
  confirmation: {
    request: 'Confirm your e-mail to vote and get notifications. We sent a link to {{email}}.',
    resend: 'Send again',
    failed: 'The confirmation link was not sent. {{cause}}',
    sent: 'A new link is on its way to {{email}}. If you do not see it, check the spam folder.',
  },
  statuses: { applicant: 'Applicant', member: 'Member' },
  callBoard: 'Call the board',
  notifications: {
    title: 'Notifications',
    text: 'E-mails about new accruals, votes and replies',
    failed: 'The setting was not saved. {{cause}}',
  },
  language: { title: 'Language', system: 'Same as the phone' },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    text: 'Saved data and unsent readings will be removed from this phone. To sign in again, you will need a connection and your password.',
    confirm: 'Yes, sign out',
    cancel: 'Stay signed in',
  },
  deletion: {
    title: 'Delete account',
    removed: {
      title: 'What is removed',
      text: 'Your e-mail and password for signing in, your applications, and your correspondence with the board, with its files.',
    },
    kept: {
      title: 'What stays',
      text: "The association's own records: your register entry, plots, accruals, payments, readings with their photos, and ballots. Your membership and any debt stay too.",
    },
    passwordHint: 'Forgot it? Sign out and choose “Forgot password?”',
    action: 'Delete my account',
    reviewTitle: 'Delete the account?',
    reviewText:
      "The account {{email}}, its applications and its correspondence cannot be restored. The association's records stay.",
    confirm: 'Delete permanently',
    cancel: 'Keep the account',
    done: 'Your account has been deleted.',
  },
  privacy: {
    title: 'Privacy',
    sections: { stored: 'What is stored', access: 'Who sees it', removal: 'How to remove it' },
    login: {
      title: 'Your account',
      text: 'Your e-mail, language and notification setting. The password is stored only in a form that cannot be read back.',
    },
    records: {
      title: "The association's records",
      text: 'Your name, e-mail and phone from the register, and your plots, accruals, payments, meters and the list of paper documents. The board enters and corrects these.',
    },
    submissions: {
      title: 'What you send',
      text: 'Applications, meter readings with their photos, ballots, and messages with their files.',
    },
    notCollected: {
      title: 'No card details',
      text: 'You pay in your own banking app. Kalitka has no advertising or tracking, and does not ask for your location or contacts.',
    },
    board: {
      title: 'The board',
      text: 'Sees its records, your e-mail and everything that you send it. Voting is not secret: the board sees who has voted and, once a vote closes, each answer.',
    },
    members: {
      title: 'Other members',
      text: "Co-owners of a plot see its accruals, payments, documents, readings and meter photos, but not your messages, applications or ballots. Everyone else sees only a vote's totals.",
    },
    operator: {
      title: 'The service',
      text: 'The organization that runs Kalitka keeps this data on its server, and sends you e-mails through its mail provider.',
    },
    unconfirmed: {
      title: 'Someone using your e-mail',
      text: "Whoever first signs up with an address from the register sees that member's plots and debts, and can send readings and messages, but cannot vote. If that was not you, reset the password: they lose access at once.",
    },
    phone: {
      title: 'From this phone',
      text: 'The app keeps a copy of your data so that it works without a signal. Signing out removes it.',
    },
    server: {
      title: 'From the server',
      text: "“Delete account” in Profile removes your account, applications and correspondence. The association's records, readings and ballots stay; ask the board about those.",
    },
  },
};

export const ru = {
  profile: 'Профиль',
  confirmation: {
    request:
      'Подтвердите почту, чтобы голосовать и получать уведомления. Ссылка отправлена на {{email}}.',
    resend: 'Отправить ещё раз',
    failed: 'Ссылка для подтверждения почты не отправилась. {{cause}}',
    sent: 'Новая ссылка отправлена на {{email}}. Если письма нет, проверьте папку «Спам».',
  },
  statuses: { applicant: 'Заявитель', member: 'Садовод' },
  callBoard: 'Позвонить в правление',
  notifications: {
    title: 'Уведомления',
    text: 'Письма о начислениях, голосованиях и ответах',
    failed: 'Настройка не сохранилась. {{cause}}',
  },
  language: { title: 'Язык', system: 'Как в телефоне' },
  appearance: { title: 'Оформление', system: 'Как в телефоне', light: 'Светлое', dark: 'Тёмное' },
  signOut: {
    action: 'Выйти',
    title: 'Выйти из аккаунта?',
    text: 'Сохранённые данные и неотправленные показания будут удалены с этого телефона. Чтобы войти снова, понадобятся интернет и пароль.',
    confirm: 'Да, выйти',
    cancel: 'Остаться',
  },
  deletion: {
    title: 'Удалить аккаунт',
    removed: {
      title: 'Что будет удалено',
      text: 'Почта и пароль для входа, ваши заявки и переписка с правлением вместе с файлами.',
    },
    kept: {
      title: 'Что останется',
      text: 'Записи товарищества: ваши данные в реестре, участки, начисления, платежи, показания с фотографиями и бюллетени. Членство и задолженность тоже сохраняются.',
    },
    passwordHint: 'Не помните? Выйдите и нажмите «Забыли пароль?»',
    action: 'Удалить мой аккаунт',
    reviewTitle: 'Удалить аккаунт?',
    reviewText:
      'Аккаунт {{email}}, заявки и переписку нельзя будет восстановить. Записи товарищества останутся.',
    confirm: 'Удалить навсегда',
    cancel: 'Оставить аккаунт',
    done: 'Ваш аккаунт удалён.',
  },
  privacy: {
    title: 'Ваши данные',
    sections: { stored: 'Что хранится', access: 'Кто это видит', removal: 'Как это удалить' },
    login: {
      title: 'Ваш аккаунт',
      text: 'Адрес почты, язык и настройка уведомлений. Пароль хранится только в таком виде, из которого его нельзя прочитать.',
    },
    records: {
      title: 'Записи товарищества',
      text: 'Ваши имя, почта и телефон из реестра, участки, начисления, платежи, счётчики и список бумажных документов. Их вносит и исправляет правление.',
    },
    submissions: {
      title: 'То, что вы отправляете',
      text: 'Заявки, показания с фотографиями, бюллетени и сообщения с файлами.',
    },
    notCollected: {
      title: 'Никаких данных карты',
      text: 'Вы платите в приложении своего банка. В «Калитке» нет рекламы и отслеживания, она не запрашивает геопозицию и контакты.',
    },
    board: {
      title: 'Правление',
      text: 'Видит свои записи, вашу почту и всё, что вы ему отправляете. Голосование не тайное: правление видит, кто проголосовал, а после завершения — и каждый ответ.',
    },
    members: {
      title: 'Другие садоводы',
      text: 'Совладельцы участка видят его начисления, платежи, документы, показания и фото счётчиков, но не ваши сообщения, заявки и бюллетени. Остальные видят только итоги голосований.',
    },
    operator: {
      title: 'Сервис',
      text: 'Организация, которая обслуживает «Калитку», хранит эти данные на своём сервере и отправляет вам письма через почтовую службу.',
    },
    unconfirmed: {
      title: 'Тот, кто указал вашу почту',
      text: 'Кто первым зарегистрируется с адресом из реестра, увидит участки и долги этого садовода и сможет отправлять показания и сообщения, но не голосовать. Если это были не вы, сбросьте пароль: чужой доступ сразу закроется.',
    },
    phone: {
      title: 'С этого телефона',
      text: 'Приложение хранит копию ваших данных, чтобы работать без связи. При выходе из аккаунта она удаляется.',
    },
    server: {
      title: 'С сервера',
      text: '«Удалить аккаунт» в профиле удаляет аккаунт, заявки и переписку. Записи товарищества, показания и бюллетени остаются: о них спросите правление.',
    },
  },
};
