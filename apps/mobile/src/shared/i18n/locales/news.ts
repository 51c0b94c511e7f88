export const en = {
  title: 'News and events',
  itemTitle: 'News',
  empty: 'No news',
  emptyText: "The board's announcements and events will appear here.",
  types: { announcement: 'Announcement', event: 'Event', about: 'About the association' },
  callBoard: 'Call the board',
  linkFailure: 'No app on this device can open this.',
  homeFailure: 'Some votes, messages or news could not be loaded.',
};

export const ru = {
  title: 'Новости и события',
  itemTitle: 'Новости',
  empty: 'Новостей нет',
  emptyText: 'Здесь появятся объявления правления и мероприятия.',
  types: { announcement: 'Объявление', event: 'Мероприятие', about: 'О товариществе' },
  callBoard: 'Позвонить в правление',
  linkFailure: 'На устройстве нет приложения, которое может это открыть.',
  homeFailure: 'Часть голосований, сообщений или новостей не загрузилась.',
};
