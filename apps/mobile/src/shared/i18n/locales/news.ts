export const en = {
  title: 'News and events',
  itemTitle: 'News',
  empty: 'No news',
  emptyText: "The board's announcements and events will appear here.",
  types: { announcement: 'Announcement', event: 'Event', about: 'About the association' },
};

export const ru = {
  title: 'Новости и события',
  itemTitle: 'Новости',
  empty: 'Новостей нет',
  emptyText: 'Здесь появятся объявления правления и мероприятия.',
  types: { announcement: 'Объявление', event: 'Мероприятие', about: 'О товариществе' },
};
