export const en = {
  profile: 'Profile',
  confirmation: {
    request: 'Confirm your e-mail to vote and get notifications. We sent a link to {{email}}.',
    resend: 'Send again',
    sent: 'A new link is on its way to {{email}}. If you do not see it, check the spam folder.',
  },
};

export const ru = {
  profile: 'Профиль',
  confirmation: {
    request:
      'Подтвердите почту, чтобы голосовать и получать уведомления. Ссылка отправлена на {{email}}.',
    resend: 'Отправить ещё раз',
    sent: 'Новая ссылка отправлена на {{email}}. Если письма нет, проверьте папку «Спам».',
  },
};
